import { useState } from "react";
import { NightSky } from "../components/common/NightSky";
import { Screen } from "../components/common/Screen";
import { GalleryGrid } from "../components/gallery/GalleryGrid";
import { GalleryPlaceholder } from "../components/gallery/GalleryPlaceholder";
import { GalleryToolbar } from "../components/gallery/GalleryToolbar";
import { useTabItemIds } from "../hooks/gallery/useTabItemIds";

export function GalleryScreen({ navigation }) {
  const [tab, setTab] = useState("all");
  const itemIds = useTabItemIds(tab);
  const isEmpty = itemIds.length === 0;
  const openCamera = () => navigation.popTo("Camera");

  return (
    <Screen background={isEmpty && <NightSky />} hasBottomInset={isEmpty}>
      <GalleryToolbar
        selectedTab={tab}
        itemCount={itemIds.length}
        onSelectTab={setTab}
        onOpenCamera={openCamera}
        onOpenSlideshow={() => navigation.navigate("Slideshow", { tab })}
      />
      {isEmpty ? (
        <GalleryPlaceholder tab={tab} onOpenCamera={openCamera} onShowAll={() => setTab("all")} />
      ) : (
        <GalleryGrid
          key={tab}
          itemIds={itemIds}
          onOpenItem={(itemId, tileFrame) =>
            navigation.navigate("Viewer", { itemId, tab, tileFrame })
          }
        />
      )}
    </Screen>
  );
}
