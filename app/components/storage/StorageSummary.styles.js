import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export const styles = StyleSheet.create({
  // The minimum height keeps the rows below from moving when the records finish loading.
  card: { minHeight: 112, justifyContent: "center", gap: spacing.sm },
  totals: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.xs },
  budget: { flexGrow: 1 },
});
