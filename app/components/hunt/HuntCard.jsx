import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { ActionButton } from "../common/ActionButton";
import { styles } from "./HuntCard.styles";
import { HuntCell } from "./HuntCell";

export function HuntCard({ hunt, photos, nextPrompt, onChoosePrompt }) {
  const { t } = useTranslation();
  const { isLandscape } = useScreenLayout();

  return (
    <>
      <View style={styles.grid}>
        {hunt.prompts.map((prompt, index) => (
          <View key={prompt.id} style={isLandscape ? styles.landscapeSlot : styles.portraitSlot}>
            <HuntCell
              prompt={prompt}
              photo={photos[index]}
              isNext={prompt === nextPrompt}
              onPress={() => onChoosePrompt(prompt)}
            />
          </View>
        ))}
      </View>
      <View style={styles.action}>
        <ActionButton
          icon="camera"
          label={t(`hunt.prompts.${nextPrompt.id}.action`)}
          onPress={() => onChoosePrompt(nextPrompt)}
        />
      </View>
    </>
  );
}
