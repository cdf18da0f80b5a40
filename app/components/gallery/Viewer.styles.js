import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  screen: { backgroundColor: "transparent" },
});
