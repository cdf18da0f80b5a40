import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMediaStore } from "../../context/AppContext";
import { logError } from "../../utils/logError";
import { LoadingIndicator } from "../common/LoadingIndicator";
import { MascotMessage } from "../common/MascotMessage";
import { Picture } from "../common/Picture";
import { styles } from "./GalleryPlaceholder.styles";

const EMPTY_FRAMES = (
  <>
    <View style={[styles.frame, styles.left]} />
    <View style={[styles.frame, styles.right]} />
  </>
);

const STARS = (
  <>
    <Picture name="star" size="34%" style={[styles.star, styles.left]} />
    <Picture name="glowing-star" size="38%" style={[styles.star, styles.right]} />
  </>
);

/** What the Gallery shows instead of a grid: its loading, failed and empty states. */
export function GalleryPlaceholder({ tab, onOpenCamera, onShowAll }) {
  const { t } = useTranslation();
  const status = useMediaStore((state) => state.status);
  const loadItems = useMediaStore((state) => state.loadItems);

  if (status === "loading") return <LoadingIndicator />;

  if (status === "failed") {
    return (
      <MascotMessage
        pose="error"
        title={t("gallery.loadFailed")}
        action={{
          icon: "refresh",
          label: t("common.tryAgain"),
          onPress: () => loadItems().catch(logError),
        }}
      />
    );
  }

  if (tab === "stars") {
    return (
      <MascotMessage
        pose="success"
        title={t("gallery.empty.stars")}
        decoration={STARS}
        action={{ icon: "grid", label: t("gallery.empty.starsAction"), onPress: onShowAll }}
      />
    );
  }

  return (
    <MascotMessage
      title={t("gallery.empty.all")}
      decoration={EMPTY_FRAMES}
      action={{ icon: "camera", label: t("common.camera"), onPress: onOpenCamera }}
    />
  );
}
