import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  row: { minHeight: 66, flexDirection: "row", alignItems: "center", pointerEvents: "box-none" },
  side: { flex: 3, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  center: { flex: 4.6, alignItems: "center", pointerEvents: "box-none" },
});
