import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { popIn, useMotion } from "../common/animations";
import { IconButton } from "../common/IconButton";
import { Picture } from "../common/Picture";
import { particleAnimation, styles } from "./StarButton.styles";

const PARTICLE_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const STAR = <Picture name="star" size={56} />;

function AnimatedStar() {
  const entrance = useMotion(popIn);
  const particleMotion = useMotion(particleAnimation, null);

  return (
    <>
      {PARTICLE_ANGLES.map((angle) => (
        <View
          key={angle}
          style={[styles.particleOrigin, { transform: [{ rotate: `${angle}deg` }] }]}
        >
          <Animated.View style={[styles.particle, particleMotion]} />
        </View>
      ))}
      <Animated.View style={entrance}>{STAR}</Animated.View>
    </>
  );
}

/** The star bursts in when the child gives it, but not when it was there already. */
export function StarButton({ isStarred, onPress }) {
  const { t } = useTranslation();
  const [hasBeenUnstarred, setHasBeenUnstarred] = useState(false);
  if (!isStarred && !hasBeenUnstarred) setHasBeenUnstarred(true);

  return (
    <IconButton
      role="switch"
      label={t("gallery.star")}
      aria-checked={isStarred}
      icon={isStarred ? undefined : "star-outline"}
      tone={isStarred ? "active" : "overlay"}
      size={80}
      onPress={onPress}
    >
      {isStarred && (hasBeenUnstarred ? <AnimatedStar /> : STAR)}
    </IconButton>
  );
}
