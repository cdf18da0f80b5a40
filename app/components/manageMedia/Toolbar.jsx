import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Button } from "../parent/Button";
import { styles } from "./Toolbar.styles";

/**
 * The bar at the bottom of a screen: `mainAction` (the props of a Button), then ToolbarButtons.
 * With large text, the ToolbarButtons wrap to a second line together.
 */
export function Toolbar({ mainAction, children }) {
  const { insets, isNarrow } = useScreenLayout();

  return (
    <View style={[styles.toolbar, { paddingBottom: insets.bottom }]}>
      <View style={styles.actions}>
        <Button
          {...mainAction}
          icon={isNarrow ? null : mainAction.icon}
          style={styles.mainAction}
        />
        {children && <View style={styles.buttons}>{children}</View>}
      </View>
    </View>
  );
}

export function ToolbarButton({ icon, label, isDestructive = false, ...touchableProps }) {
  const color = isDestructive ? colors.dangerLight : colors.text;

  return (
    <Touchable
      label={label}
      style={[styles.button, isDestructive && styles.destructive]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="toolbar" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
