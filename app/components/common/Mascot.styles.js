import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  eyelids: { position: "absolute", inset: 0, opacity: 0 },
});

export const hover = {
  animationName: { "50%": { transform: [{ translateY: -8 }] } },
  animationDuration: "3s",
  animationIterationCount: "infinite",
  animationTimingFunction: "ease-in-out",
};

export const blink = {
  animationName: { "95%": { opacity: 0 }, "96%": { opacity: 1 }, "99%": { opacity: 1 } },
  animationDuration: "4s",
  animationIterationCount: "infinite",
};
