import { Viewer } from "../components/gallery/Viewer";

export function ViewerScreen({ navigation, route }) {
  const { itemId, tab, tileFrame } = route.params;

  // The Editor returns here with the id of a new item, and the key then opens the Viewer on it.
  return (
    <Viewer
      key={itemId}
      initialItemId={itemId}
      tab={tab}
      tileFrame={tileFrame}
      onClosed={() => navigation.popTo("Gallery")}
      onOpenCamera={() => navigation.popTo("Camera")}
      onEdit={(item) => navigation.navigate("Editor", { itemId: item.id })}
    />
  );
}
