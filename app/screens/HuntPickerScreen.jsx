import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { LoadingIndicator } from "../components/common/LoadingIndicator";
import { MascotMessage } from "../components/common/MascotMessage";
import { NightSky } from "../components/common/NightSky";
import { Screen } from "../components/common/Screen";
import { HuntHeader } from "../components/hunt/HuntHeader";
import { HuntOption } from "../components/hunt/HuntOption";
import { useHuntStore } from "../context/AppContext";
import { useSpokenPrompt } from "../hooks/useSpokenPrompt";
import { HUNTS } from "../utils/hunts";
import { styles } from "./HuntPickerScreen.styles";

export function HuntPickerScreen({ navigation }) {
  const { t } = useTranslation();
  const status = useHuntStore((state) => state.status);
  const loadCards = useHuntStore((state) => state.loadCards);
  useSpokenPrompt(status === "ready" ? t("hunt.pickHunt") : null);

  useEffect(() => {
    loadCards();
  }, [loadCards]);

  return (
    <Screen background={<NightSky />}>
      <HuntHeader title={t("hunt.title")} onBack={() => navigation.goBack()} />
      {status === "loading" && <LoadingIndicator />}
      {status === "failed" && (
        <MascotMessage
          pose="error"
          title={t("hunt.loadFailed")}
          action={{ icon: "refresh", label: t("common.tryAgain"), onPress: loadCards }}
        />
      )}
      {status === "ready" && (
        <ScrollView contentContainerStyle={styles.list}>
          {HUNTS.map((hunt) => (
            <HuntOption
              key={hunt.id}
              hunt={hunt}
              onPress={() => navigation.navigate("HuntCard", { huntId: hunt.id })}
            />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}
