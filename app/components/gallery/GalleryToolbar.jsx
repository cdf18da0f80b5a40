import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useScreenLayout } from "../../hooks/useScreenLayout";
import { colors } from "../../theme";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Picture } from "../common/Picture";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { styles } from "./GalleryToolbar.styles";

const MIN_SLIDESHOW_ITEM_COUNT = 2;

const TABS = [
  { tab: "all", icon: "grid" },
  { tab: "stars", icon: "star", picture: "star" },
];

function GalleryTab({ tab, icon, picture, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenLayout();
  const label = t(`gallery.tabs.${tab}`);
  const color = isSelected ? colors.onAccent : colors.text;
  const iconSize = isNarrow ? 20 : 24;

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      style={[styles.tab, isNarrow && styles.narrowTab, isSelected && styles.selectedTab]}
      onPress={() => onSelect(tab)}
    >
      {picture && !isSelected ? (
        <Picture name={picture} size={iconSize} />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
      <Text variant={isNarrow ? "label" : "subheading"} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function GalleryToolbar({
  selectedTab,
  itemCount,
  onSelectTab,
  onOpenCamera,
  onOpenSlideshow,
}) {
  const { t } = useTranslation();
  const { controlSize } = useScreenLayout();

  return (
    <View style={styles.toolbar}>
      <IconButton icon="camera" label={t("common.camera")} onPress={onOpenCamera} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tabProps) => (
          <GalleryTab
            key={tabProps.tab}
            {...tabProps}
            isSelected={tabProps.tab === selectedTab}
            onSelect={onSelectTab}
          />
        ))}
      </View>
      <View style={{ width: controlSize }}>
        {itemCount >= MIN_SLIDESHOW_ITEM_COUNT && (
          <IconButton
            icon="play"
            tone="success"
            label={t("gallery.slideshow")}
            onPress={onOpenSlideshow}
          />
        )}
      </View>
    </View>
  );
}
