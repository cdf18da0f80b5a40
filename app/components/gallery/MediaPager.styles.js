import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  pager: { position: "absolute", inset: 0 },
});
