import { useTranslation } from "react-i18next";
import { PinPrompt } from "../../components/gate/PinPrompt";
import { usePinSetup } from "../../hooks/gate/usePinSetup";

export function PinSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const closeScreen = () => navigation.goBack();
  const { step, errorCode, enterPin } = usePinSetup(closeScreen);
  const statusKey = errorCode ? `errors.${errorCode}` : `${step}.status`;

  return (
    <PinPrompt
      title={t(`parent.pinSetup.${step}.title`)}
      message={t(`parent.pinSetup.${step}.message`)}
      status={{ text: t(`parent.pinSetup.${statusKey}`), isError: errorCode !== null }}
      onSubmit={enterPin}
      onClose={closeScreen}
    />
  );
}
