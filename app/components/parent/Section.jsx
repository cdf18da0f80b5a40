import { Children, Fragment } from "react";
import { View } from "react-native";
import { colors } from "../../theme";
import { Text } from "../common/Text";
import { styles } from "./Section.styles";

/** A card of rows with dividers between them, under an optional `title` and over a `footer`. */
export function Section({ title, footer, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="captionStrong" color={colors.textMuted} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer && (
        <Text variant="caption" color={colors.textMuted} style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

/** A padded row of a Section, for free-form content. */
export function SectionContent({ style, children }) {
  return <View style={[styles.content, style]}>{children}</View>;
}
