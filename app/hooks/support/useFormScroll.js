import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";

/** Scrolls the field that reports to `onFieldLayout` to the top when the keyboard opens. */
export function useFormScroll() {
  const scrollViewRef = useRef(null);
  const fieldOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollViewRef.current?.scrollTo({ y: fieldOffsetRef.current }),
    );
    return () => subscription.remove();
  }, []);

  function onFieldLayout(event) {
    fieldOffsetRef.current = event.nativeEvent.layout.y;
  }

  function scrollToTop() {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return { scrollViewRef, onFieldLayout, scrollToTop };
}
