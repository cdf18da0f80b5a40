import { useState } from "react";
import { useTranslation } from "react-i18next";
import { PinActionSheet } from "../../components/gate/PinActionSheet";
import { Button } from "../../components/parent/Button";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { InfoRow, LinkRow } from "../../components/parent/Row";
import { Section } from "../../components/parent/Section";
import { IllustratedCard } from "../../components/settings/IllustratedCard";
import { useGateStore } from "../../context/AppContext";
import { selectHasPin } from "../../stores/gateStore";
import { colors } from "../../theme";
import { PIN_RESET_DELAY_HOURS } from "../../utils/gateRules";

export function PinScreen({ navigation }) {
  const { t } = useTranslation();
  const hasPin = useGateStore(selectHasPin);
  const removePin = useGateStore((state) => state.removePin);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const introKey = hasPin ? "parent.pin.enabled" : "parent.pin.disabled";
  const openSetup = () => navigation.navigate("PinSetup");

  const removalSheet = isConfirmingRemoval && (
    <PinActionSheet
      icon="lock-open"
      color={colors.danger}
      title={t("parent.pin.removal.title")}
      message={t("parent.pin.removal.message")}
      confirmLabel={t("parent.pin.removal.confirm")}
      confirmTone="danger"
      onConfirm={removePin}
      onClose={() => setIsConfirmingRemoval(false)}
    />
  );

  return (
    <ParentScreen title={t("parent.titles.Pin")} overlay={removalSheet}>
      <IllustratedCard
        pose={hasPin ? "success" : "idle"}
        picture={hasPin ? "locked" : "unlocked"}
        title={t(`${introKey}.title`)}
        message={t(`${introKey}.message`)}
      />
      {hasPin ? (
        <Section>
          <LinkRow
            icon="key"
            color={colors.accent}
            title={t("parent.pin.change")}
            onPress={openSetup}
          />
          <LinkRow
            icon="lock-open"
            color={colors.danger}
            title={t("parent.pin.remove")}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </Section>
      ) : (
        <Button icon="key" label={t("parent.pin.set")} onPress={openSetup} />
      )}
      <Section>
        <InfoRow
          icon="time"
          color={colors.blue}
          title={t("parent.pin.reset.title")}
          description={t("parent.pin.reset.message", { hourCount: PIN_RESET_DELAY_HOURS })}
        />
      </Section>
    </ParentScreen>
  );
}
