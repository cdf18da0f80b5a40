import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { fadeInOut, slideInOut, styles } from "./Confetti.styles";
import { CONFETTI_PIECES } from "./confettiPieces";
import { Mascot } from "./Mascot";

const REPEAT_PIECE_COUNT = 10;

/** Plays once when it mounts and takes no touches. A repeat gets fewer pieces and no mascot. */
export function Confetti({ isRepeatCapture = false }) {
  const isMotionReduced = useReducedMotion();
  const pieces = isRepeatCapture ? CONFETTI_PIECES.slice(0, REPEAT_PIECE_COUNT) : CONFETTI_PIECES;

  return (
    <View testID="confetti" style={styles.layer}>
      {!isRepeatCapture && (
        <Animated.View style={[styles.mascot, isMotionReduced ? fadeInOut : slideInOut]}>
          <Mascot pose="success" size={170} />
        </Animated.View>
      )}
      {pieces.map(({ appearance, fall }, index) => (
        <Animated.View
          key={index}
          testID="confetti-piece"
          style={[styles.piece, appearance, isMotionReduced ? fadeInOut : fall]}
        />
      ))}
    </View>
  );
}
