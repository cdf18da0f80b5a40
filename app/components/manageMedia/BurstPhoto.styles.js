import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  photo: { flex: 1 },
});
