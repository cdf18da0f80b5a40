import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
  video: { width: "100%", height: "100%" },
});
