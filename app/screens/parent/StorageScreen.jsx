import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ParentMediaScreen } from "../../components/manageMedia/ParentMediaScreen";
import { Snackbar } from "../../components/manageMedia/Snackbar";
import { LinkRow } from "../../components/parent/Row";
import { Section } from "../../components/parent/Section";
import { CleanupSection } from "../../components/storage/CleanupSection";
import { CleanupSheet } from "../../components/storage/CleanupSheet";
import { EraseRemovedSheet } from "../../components/storage/EraseRemovedSheet";
import { FirstCleanupSheet } from "../../components/storage/FirstCleanupSheet";
import { LimitsSection } from "../../components/storage/LimitsSection";
import { LowSpaceCallout } from "../../components/storage/LowSpaceCallout";
import { RunCleanupButton } from "../../components/storage/RunCleanupButton";
import { StorageSummary } from "../../components/storage/StorageSummary";
import { StorageWarnings } from "../../components/storage/StorageWarnings";
import { useMediaStore } from "../../context/AppContext";
import { useSnackbar } from "../../hooks/manageMedia/useSnackbar";
import { selectRemovedItems } from "../../stores/mediaSelectors";
import { colors } from "../../theme";
import { RETENTION_DAYS, sumBytes } from "../../utils/cleanup";
import { formatBytes } from "../../utils/format";

const SHEETS_BY_NAME = {
  cleanup: CleanupSheet,
  eraseRemoved: EraseRemovedSheet,
  firstCleanup: FirstCleanupSheet,
};

export function StorageScreen({ navigation }) {
  const { t } = useTranslation();
  const removedBytes = useMediaStore((state) => sumBytes(selectRemovedItems(state)));
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS_BY_NAME[sheetName];
  const snackbar = useSnackbar();

  function handleErased(text) {
    setSheetName(null);
    snackbar.showMessage({ text });
  }

  return (
    <ParentMediaScreen
      title={t("parent.titles.Storage")}
      overlay={
        OpenSheet && <OpenSheet onErased={handleErased} onClose={() => setSheetName(null)} />
      }
      snackbar={<Snackbar message={snackbar.message} hasBottomInset />}
    >
      <StorageSummary />
      <LowSpaceCallout removedBytes={removedBytes} onErase={() => setSheetName("eraseRemoved")} />
      <StorageWarnings />
      <LimitsSection />
      <CleanupSection onScheduleEnabled={() => setSheetName("firstCleanup")} />
      <RunCleanupButton onPress={() => setSheetName("cleanup")} />
      <Section footer={t("storage.removed.footer", { dayCount: RETENTION_DAYS })}>
        <LinkRow
          icon="arrow-undo"
          color={colors.danger}
          title={t("parent.titles.RecentlyRemoved")}
          value={removedBytes > 0 ? formatBytes(removedBytes) : t("storage.removed.noSize")}
          onPress={() => navigation.navigate("RecentlyRemoved")}
        />
      </Section>
    </ParentMediaScreen>
  );
}
