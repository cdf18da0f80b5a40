import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../parent/SegmentedControl";
import { styles } from "./MediaFilterControl.styles";

export function MediaFilterControl({ filters, value, onChange }) {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      label={t("manageMedia.filterLabel")}
      options={filters.map((filter) => ({
        value: filter,
        label: t(`manageMedia.filters.${filter}.label`),
      }))}
      value={value}
      style={styles.control}
      onChange={onChange}
    />
  );
}
