import { useTranslation } from "react-i18next";
import { ParentScreen } from "../../components/parent/ParentScreen";
import { LinkRow } from "../../components/parent/Row";
import { Section } from "../../components/parent/Section";
import { ParentTips } from "../../components/settings/ParentTips";
import { StorageCallouts } from "../../components/storage/StorageCallouts";
import { StorageSummary } from "../../components/storage/StorageSummary";
import { useHomeRowValues } from "../../hooks/settings/useHomeRowValues";
import { colors } from "../../theme";

const ROWS_BY_SECTION = {
  media: [
    { route: "ManageMedia", icon: "images", color: colors.blue },
    { route: "Storage", icon: "server", color: colors.accent },
    { route: "RecentlyRemoved", icon: "arrow-undo", color: colors.danger },
  ],
  play: [
    { route: "TurnTimer", icon: "hourglass", color: colors.success },
    { route: "Sounds", icon: "volume-high", color: colors.pink },
  ],
  privacy: [
    { route: "Pin", icon: "key", color: colors.accent },
    { route: "UsageSharing", icon: "stats-chart", color: colors.violet },
    { route: "Privacy", icon: "shield-checkmark", color: colors.success },
    { route: "Notes", icon: "bulb", color: colors.blue },
  ],
};

export function ParentHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const valueByRoute = useHomeRowValues();

  return (
    <ParentScreen isRoot title={t("parent.titles.ParentHome")}>
      <StorageSummary />
      <StorageCallouts />
      <ParentTips onOpenNotes={() => navigation.navigate("Notes")} />
      {Object.entries(ROWS_BY_SECTION).map(([section, rows]) => (
        <Section key={section} title={t(`parent.home.sections.${section}`)}>
          {rows.map(({ route, icon, color }) => (
            <LinkRow
              key={route}
              icon={icon}
              color={color}
              title={t(`parent.titles.${route}`)}
              value={valueByRoute[route]}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Section>
      ))}
    </ParentScreen>
  );
}
