import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Touchable } from "../common/Touchable";
import { styles } from "./EditorTopBar.styles";

export function EditorTopBar({ canUndo, canRedo, canSave, onCancel, onUndo, onRedo, onSave }) {
  const { t } = useTranslation();
  const { controlSize } = useScreenLayout();

  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        <IconButton icon="close" label={t("common.cancel")} onPress={onCancel} />
      </View>
      <IconButton
        isRepeatable
        icon="arrow-undo"
        label={t("editor.undo")}
        disabled={!canUndo}
        onPress={onUndo}
      />
      <IconButton
        isRepeatable
        icon="arrow-redo"
        label={t("editor.redo")}
        disabled={!canRedo}
        onPress={onRedo}
      />
      <View style={styles.end}>
        <Touchable
          label={t("editor.save")}
          disabled={!canSave}
          onPress={onSave}
          style={styles.saveButton}
        >
          <View style={[styles.saveFace, { height: controlSize }]}>
            <Icon name="checkmark-sharp" size={40} color={colors.onSuccess} />
          </View>
        </Touchable>
      </View>
    </View>
  );
}
