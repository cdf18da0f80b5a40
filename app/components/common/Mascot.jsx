import Animated from "react-native-reanimated";
import { Svg } from "react-native-svg";
import { useMotion } from "./animations";
import { blink, hover, styles } from "./Mascot.styles";
import { MascotBody } from "./MascotBody";
import { MascotEyelids, MascotFace } from "./MascotFace";

const VIEW_BOX = "0 0 240 240";

/** The firefly. `pose` is "idle", "success" (cheering), "inactive" (asleep) or "error" (worried). */
export function Mascot({ pose = "idle", size }) {
  const hoverAnimation = useMotion(hover, null);
  const hasOpenEyes = pose === "idle" || pose === "error";

  return (
    <Animated.View aria-hidden style={[{ width: size, height: size }, hoverAnimation]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <MascotBody pose={pose} />
        <MascotFace pose={pose} />
      </Svg>
      {hasOpenEyes && (
        <Animated.View style={[styles.eyelids, blink]}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <MascotEyelids />
          </Svg>
        </Animated.View>
      )}
    </Animated.View>
  );
}
