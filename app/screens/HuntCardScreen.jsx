import { useTranslation } from "react-i18next";
import { NightSky } from "../components/common/NightSky";
import { Screen } from "../components/common/Screen";
import { HuntCard } from "../components/hunt/HuntCard";
import { HuntHeader } from "../components/hunt/HuntHeader";
import { HuntResult } from "../components/hunt/HuntResult";
import { SpeakPromptButton } from "../components/hunt/SpeakPromptButton";
import { useHuntStore } from "../context/AppContext";
import { useHuntItems } from "../hooks/hunt/useHuntItems";
import { getHunt } from "../utils/hunts";

export function HuntCardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const hunt = getHunt(route.params.huntId);
  const { photos, collage } = useHuntItems(hunt);
  const startSearch = useHuntStore((state) => state.startSearch);
  const nextPrompt = hunt.prompts.find((_prompt, index) => photos[index] === null);

  function handleChoosePrompt(prompt) {
    startSearch(hunt.id, prompt);
    navigation.popTo("Camera");
  }

  return (
    <Screen background={<NightSky />}>
      <HuntHeader title={t(`hunt.names.${hunt.id}`)} onBack={() => navigation.popTo("HuntPicker")}>
        {nextPrompt && <SpeakPromptButton prompt={nextPrompt} />}
      </HuntHeader>
      {nextPrompt ? (
        <HuntCard
          hunt={hunt}
          photos={photos}
          nextPrompt={nextPrompt}
          onChoosePrompt={handleChoosePrompt}
        />
      ) : (
        <HuntResult
          hunt={hunt}
          photos={photos}
          collage={collage}
          onOpenScreen={navigation.navigate}
        />
      )}
    </Screen>
  );
}
