import { useState } from "react";
import Animated from "react-native-reanimated";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { useMotion } from "../common/animations";
import { Text } from "../common/Text";
import { IconTile } from "../parent/IconTile";
import { GateFrame } from "./GateFrame";
import { Keypad } from "./Keypad";
import { shake, styles } from "./KeypadPrompt.styles";

/**
 * A GateFrame that collects `minLength` to `maxLength` digits and passes them to `onSubmit`.
 * `renderEntry({ digits, color })` draws the entry, above the `{ text, isError }` of `status`.
 */
export function KeypadPrompt({
  icon,
  minLength,
  maxLength,
  status,
  renderEntry,
  onSubmit,
  ...frameProps
}) {
  const { isShort } = useScreenLayout();
  const errorAnimation = useMotion(shake);
  const [digits, setDigits] = useState("");
  const color = status.isError && digits === "" ? colors.danger : colors.accent;

  function submitDigits() {
    setDigits("");
    onSubmit(digits);
  }

  return (
    <GateFrame
      illustration={!isShort && <IconTile icon={icon} color={colors.accent} size={60} />}
      {...frameProps}
    >
      {/* The key restarts the animation for each new error. */}
      <Animated.View key={status.text} style={[styles.entry, status.isError && errorAnimation]}>
        {renderEntry({ digits, color })}
        <Text
          variant={status.isError ? "captionStrong" : "caption"}
          color={status.isError ? colors.dangerLight : colors.textMuted}
          align="center"
        >
          {status.text}
        </Text>
      </Animated.View>
      <Keypad
        canSubmit={digits.length >= minLength}
        onDigit={(digit) => setDigits((current) => (current + digit).slice(0, maxLength))}
        onDelete={() => setDigits((current) => current.slice(0, -1))}
        onSubmit={submitDigits}
      />
    </GateFrame>
  );
}
