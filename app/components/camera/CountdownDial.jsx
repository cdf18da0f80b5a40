import { View } from "react-native";
import Animated from "react-native-reanimated";
import { colors } from "../../theme";
import { popIn, useMotion } from "../common/animations";
import { Text } from "../common/Text";
import { DIAL_SIZE, styles } from "./CountdownDial.styles";
import { ProgressRing } from "./ProgressRing";
import { UprightIcon } from "./UprightIcon";

export function CountdownDial({ totalSec, remainingSec }) {
  const entrance = useMotion(popIn);

  return (
    <View style={styles.container}>
      <View testID="countdown" style={styles.dial}>
        <ProgressRing
          size={DIAL_SIZE}
          strokeWidth={12}
          color={colors.accent}
          initialProgress={1}
          progress={0}
          durationMs={totalSec * 1000}
        />
        <UprightIcon>
          <Animated.View key={remainingSec} style={entrance}>
            <Text variant="display" allowFontScaling={false} style={styles.number}>
              {remainingSec}
            </Text>
          </Animated.View>
        </UprightIcon>
      </View>
    </View>
  );
}
