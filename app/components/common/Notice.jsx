import Animated from "react-native-reanimated";
import { popIn, useMotion } from "./animations";
import { styles } from "./Notice.styles";
import { Picture } from "./Picture";
import { Text } from "./Text";

/** A brief message with a picture. It takes no touches; `useNotice` times it. */
export function Notice({ picture, text, style }) {
  const entrance = useMotion(popIn);

  return (
    <Animated.View key={text} style={[styles.notice, entrance, style]}>
      <Picture name={picture} size={32} />
      <Text variant="subheading" style={styles.text}>
        {text}
      </Text>
    </Animated.View>
  );
}
