import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  padlock: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
