import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { Mascot } from "../common/Mascot";
import { NightSky } from "../common/NightSky";
import { Picture } from "../common/Picture";
import { Text } from "../common/Text";
import { Section, SectionContent } from "../parent/Section";
import { styles } from "./IllustratedCard.styles";

/** The mascot in a `pose` beside a `picture`, above an explanation and any `children`. */
export function IllustratedCard({ pose, picture, title, message, children }) {
  const { isShort } = useScreenLayout();
  const mascotSize = isShort ? 104 : 148;

  return (
    <Section>
      <View style={styles.illustration}>
        <NightSky />
        <Mascot pose={pose} size={mascotSize} />
        <Picture name={picture} size={mascotSize / 2} style={styles.picture} />
      </View>
      <SectionContent style={styles.content}>
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color={colors.textMuted}>{message}</Text>
        </View>
        {children}
      </SectionContent>
    </Section>
  );
}
