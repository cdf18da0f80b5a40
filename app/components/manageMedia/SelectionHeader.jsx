import { useTranslation } from "react-i18next";
import { useSelectedCount } from "../../hooks/manageMedia/useSelection";
import { colors } from "../../theme";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { styles } from "./SelectionHeader.styles";

// These subscribe to `selection` themselves, so that a toggle does not render the screen.

/** The text of a screen's heading: the selected count, or `title` while it is zero. */
export function SelectionTitle({ selection, title }) {
  const { t } = useTranslation();
  const count = useSelectedCount(selection);
  return count === 0 ? title : t("manageMedia.selectedCount", { count });
}

export function SelectAllButton({ selection, ids }) {
  const { t } = useTranslation();
  const isAllSelected = useSelectedCount(selection) === ids.length;
  const label = t(isAllSelected ? "manageMedia.deselectAll" : "manageMedia.selectAll");
  if (ids.length === 0) return null;

  return (
    <Touchable
      label={label}
      style={styles.selectAll}
      onPress={() => selection.getState().setSelectedIds(isAllSelected ? [] : ids)}
    >
      <Text variant="button" maxFontSizeMultiplier={1.3} color={colors.accent}>
        {label}
      </Text>
    </Touchable>
  );
}
