import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { styles } from "./Keypad.styles";

const DIGIT_ROWS = ["123", "456", "789"];
const KEY_HEIGHT_FRACTION = 0.09;

function Key({ style, ...touchableProps }) {
  const { height } = useScreenLayout();

  return (
    <Touchable
      isRepeatable
      style={[styles.key, { height: height * KEY_HEIGHT_FRACTION }, style]}
      {...touchableProps}
    />
  );
}

export function Keypad({ canSubmit, onDigit, onDelete, onSubmit }) {
  const { t } = useTranslation();

  const renderDigitKey = (digit) => (
    <Key key={digit} label={digit} onPress={() => onDigit(digit)}>
      <Text variant="title">{digit}</Text>
    </Key>
  );

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Key label={t("gate.keypad.delete")} onPress={onDelete}>
          <Icon name="backspace-outline" size={28} />
        </Key>
        {renderDigitKey("0")}
        <Key
          label={t("gate.keypad.submit")}
          disabled={!canSubmit}
          style={canSubmit && styles.submitKey}
          onPress={onSubmit}
        >
          <Icon name="arrow-forward" size={30} color={canSubmit ? colors.onAccent : colors.text} />
        </Key>
      </View>
    </View>
  );
}
