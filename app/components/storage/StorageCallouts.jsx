import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useMediaStore, useSettingsStore } from "../../context/AppContext";
import { useLowSpace } from "../../hooks/useLowSpace";
import { selectIsMediaReady, selectRemovedItems } from "../../stores/mediaSelectors";
import { selectBursts, selectUnsavedStarredIds } from "../../stores/parentMediaSelectors";
import { colors } from "../../theme";
import { sumBytes } from "../../utils/cleanup";
import { formatBytes } from "../../utils/format";
import { Callout } from "../parent/Callout";

const MIN_BURST_PHOTOS_FOR_CALLOUT = 20;

/** The parent home's cards about the gallery, the most urgent first. */
export function StorageCallouts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLowOnSpace = useLowSpace();
  const unseenCleanupCount = useSettingsStore((state) => state.settings.unseenCleanupCount);
  const isLoaded = useMediaStore(selectIsMediaReady);
  const removedCount = useMediaStore(selectRemovedItems).length;
  // Recently removed also holds what a parent deleted, so this is a lower bound.
  const minErasedCount = Math.max(unseenCleanupCount - removedCount, 0);
  const unsavedStarredIds = useMediaStore(selectUnsavedStarredIds);
  const burstPhotos = useMediaStore(selectBursts).flatMap((burst) => burst.photos);

  const createLink = (calloutName, routeName) => ({
    label: t(`storage.callouts.${calloutName}.action`),
    tone: "secondary",
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <>
      {isLowOnSpace && (
        <Callout
          icon="warning"
          color={colors.danger}
          title={t("storage.lowSpace.title")}
          message={t("storage.callouts.lowSpace.message")}
          action={createLink("lowSpace", "Storage")}
        />
      )}
      {isLoaded && unseenCleanupCount > 0 && (
        <Callout
          icon="sparkles"
          color={colors.blue}
          title={t("manageMedia.removed", { count: unseenCleanupCount })}
          message={t("storage.callouts.cleanup.message", { count: minErasedCount })}
          action={createLink("cleanup", "RecentlyRemoved")}
        />
      )}
      {unsavedStarredIds.length > 0 && (
        <Callout
          picture="glowing-star"
          title={t("storage.callouts.starred.title", { count: unsavedStarredIds.length })}
          message={t("storage.callouts.starred.message")}
          action={{
            label: t("storage.callouts.starred.action"),
            onPress: () =>
              navigation.navigate("ManageMedia", {
                initialFilter: "starred",
                initialIds: unsavedStarredIds,
              }),
          }}
        />
      )}
      {burstPhotos.length >= MIN_BURST_PHOTOS_FOR_CALLOUT && (
        <Callout
          icon="albums"
          color={colors.violet}
          title={t("storage.callouts.bursts.title", { count: burstPhotos.length })}
          message={t("storage.callouts.bursts.message", {
            size: formatBytes(sumBytes(burstPhotos)),
          })}
          action={createLink("bursts", "Bursts")}
        />
      )}
    </>
  );
}
