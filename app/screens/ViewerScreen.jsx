import { Viewer } from "../components/gallery/Viewer";
import { useTabSnapshot } from "../hooks/gallery/useTabItemIds";

function TabViewer({ navigation, itemId, tab, tileFrame }) {
  const itemIds = useTabSnapshot(tab);
  if (!itemIds) return null;

  return (
    <Viewer
      itemIds={itemIds}
      initialItemId={itemId}
      tileFrame={tileFrame}
      onClosed={() => navigation.popTo("Gallery")}
      onOpenCamera={() => navigation.popTo("Camera")}
      onEdit={(item) => navigation.navigate("Editor", { itemId: item.id })}
    />
  );
}

export function ViewerScreen({ navigation, route }) {
  // The Editor returns here with the id of a new item, and the key then opens the Viewer on it.
  return <TabViewer key={route.params.itemId} navigation={navigation} {...route.params} />;
}
