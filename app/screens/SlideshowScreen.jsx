import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../components/common/IconButton";
import { Screen } from "../components/common/Screen";
import { Touchable } from "../components/common/Touchable";
import { Slide } from "../components/gallery/Slide";
import { useUsageStore } from "../context/AppContext";
import { useTabSnapshot } from "../hooks/gallery/useTabItemIds";
import { useKeepAwake } from "../hooks/useKeepAwake";
import { styles } from "./SlideshowScreen.styles";

// The whole screen is the target, so any longer contact is a finger that holds the phone.
const MAX_EXIT_TAP_DURATION_MS = 400;

export function SlideshowScreen({ navigation, route }) {
  const { t } = useTranslation();
  const itemIds = useTabSnapshot(route.params.tab);
  const countEvent = useUsageStore((state) => state.countEvent);
  const [currentStep, setCurrentStep] = useState(0);
  // The previous slide stays under the cross-fade, and the next one loads unseen.
  const mountedSteps = [currentStep - 1, currentStep, currentStep + 1].filter((step) => step >= 0);
  const exitSlideshow = () => navigation.popTo("Gallery");

  useKeepAwake("slideshow");
  useEffect(() => {
    countEvent("slideshow_played");
  }, [countEvent]);

  if (!itemIds) return null;

  return (
    <Screen
      background={
        <Touchable
          testID="slideshow"
          role="img"
          label={t("gallery.slideshowPlaying")}
          pressedScale={1}
          maxTapDurationMs={MAX_EXIT_TAP_DURATION_MS}
          style={styles.slides}
          onPress={exitSlideshow}
        >
          {mountedSteps.map((step) => (
            <Slide
              key={step}
              itemId={itemIds[step % itemIds.length]}
              isVisible={step <= currentStep}
              isCurrent={step === currentStep}
              onFinish={() => setCurrentStep(step + 1)}
            />
          ))}
        </Touchable>
      }
    >
      <IconButton
        icon="close"
        tone="overlay"
        label={t("common.close")}
        style={styles.closeButton}
        onPress={exitSlideshow}
      />
    </Screen>
  );
}
