import { StyleSheet } from "react-native";
import { sizes } from "../../theme";

export const styles = StyleSheet.create({
  selectAll: { minHeight: sizes.parentControl, justifyContent: "center" },
});
