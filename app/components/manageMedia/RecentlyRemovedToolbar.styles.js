import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  erase: { flexGrow: 1 },
});
