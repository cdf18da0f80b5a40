import { Platform } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useServices } from "../../context/AppContext";
import { springs } from "../../theme";
import { createRepeatedTapFilter } from "../../utils/repeatedTap";
import { styles } from "./Touchable.styles";

// A small child presses slowly and slides a little. A longer contact is a resting finger.
const MAX_TAP_DURATION_MS = 2000;
const MAX_TAP_DISTANCE = 24;

const acceptTap = createRepeatedTapFilter();

/** Returns the View props through which VoiceOver and TalkBack call `onActivate`. */
export function createActivationProps(onActivate) {
  return {
    onAccessibilityTap: onActivate,
    // VoiceOver would list "activate" as a custom action.
    accessibilityActions: Platform.select({ android: [{ name: "activate" }] }),
    onAccessibilityAction: onActivate,
  };
}

/**
 * The base of every control. It uses gesture-handler because a finger resting elsewhere on the
 * screen can block a Pressable. A double tap acts once, unless the control `isRepeatable`.
 */
export function Touchable({
  label,
  onPress,
  role = "button",
  disabled = false,
  isRepeatable = false,
  pressedScale = 0.92,
  maxTapDurationMs = MAX_TAP_DURATION_MS,
  style,
  testID,
  ...viewProps
}) {
  const { haptics, speech } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    if (disabled) return;
    haptics.playLight();
    speech.stop();
    onPress();
  }

  function handleTap(x, y) {
    if (acceptTap({ x, y, isRepeatable })) handlePress();
  }

  const tapGesture = Gesture.Tap()
    .withTestId(testID)
    .enabled(!disabled)
    .maxDuration(maxTapDurationMs)
    .maxDistance(MAX_TAP_DISTANCE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => scale.set(withSpring(pressedScale, springs.press)))
    .onStart((event) => scheduleOnRN(handleTap, event.absoluteX, event.absoluteY))
    .onFinalize(() => scale.set(withSpring(1, springs.pop)));

  return (
    <GestureDetector gesture={tapGesture}>
      <Animated.View
        accessible
        role={role}
        aria-label={label}
        aria-disabled={disabled}
        style={[style, disabled && styles.disabled, scaleStyle]}
        testID={testID}
        {...createActivationProps(handlePress)}
        {...viewProps}
      />
    </GestureDetector>
  );
}
