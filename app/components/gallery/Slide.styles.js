import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  slide: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});

export const crossFade = { transitionProperty: "opacity", transitionDuration: "0.6s" };
