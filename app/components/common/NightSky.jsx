import { useId } from "react";
import { View } from "react-native";
import { Defs, RadialGradient, Rect, Stop, Svg } from "react-native-svg";
import { colors } from "../../theme";
import { styles } from "./NightSky.styles";

const FIREFLIES = [
  { left: "23%", top: "10%", size: 4, opacity: 0.4 },
  { left: "56%", top: "14%", size: 4, opacity: 0.6 },
  { left: "84%", top: "19%", size: 5, opacity: 0.5 },
  { left: "28%", top: "18%", size: 6, opacity: 0.35 },
  { left: "8%", top: "24%", size: 3, opacity: 0.6 },
  { left: "92%", top: "30%", size: 4, opacity: 0.9 },
  { left: "6%", top: "40%", size: 6, opacity: 0.7 },
  { left: "19%", top: "44%", size: 5, opacity: 0.4 },
  { left: "80%", top: "42%", size: 6, opacity: 0.9 },
  { left: "96%", top: "47%", size: 5, opacity: 1 },
  { left: "2%", top: "54%", size: 6, opacity: 0.5 },
  { left: "94%", top: "60%", size: 3, opacity: 0.4 },
];

/** The background of a child's screen that shows no photo. */
export function NightSky() {
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.sky}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="36%" r="62%">
            <Stop offset={0} stopColor={colors.backgroundGlow} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {FIREFLIES.map(({ size, ...position }) => (
        <View
          key={position.top}
          style={[styles.firefly, position, { width: size, height: size }]}
        />
      ))}
    </View>
  );
}
