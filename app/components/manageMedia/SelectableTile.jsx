import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useIsSelected } from "../../hooks/manageMedia/useSelection";
import { useMediaItem } from "../../hooks/useMediaItem";
import { MediaTile } from "../common/MediaTile";
import { styles } from "./SelectableTile.styles";
import { SelectionMark } from "./SelectionMark";
import { TileBadge } from "./TileBadge";

/** A tap toggles the item in `selection`, and a long press calls `onPreview(id)`. */
export function SelectableTile({ id, selection, getBadge, onPreview }) {
  const item = useMediaItem(id);
  const isSelected = useIsSelected(selection, id);
  // A recycled cell can outlive an erased item.
  if (!item) return null;

  const badge = getBadge(item);
  const longPressGesture = Gesture.LongPress()
    .runOnJS(true)
    .onStart(() => onPreview(id));

  return (
    <GestureDetector gesture={longPressGesture}>
      <View style={styles.cell}>
        <MediaTile
          isRepeatable
          item={item}
          role="checkbox"
          aria-checked={isSelected}
          // Android clears the label of a recycled tile whose value becomes undefined.
          aria-valuetext={badge?.description ?? ""}
          style={styles.tile}
          onPress={() => selection.getState().toggleId(id)}
        >
          <SelectionMark isSelected={isSelected} />
          {badge && <TileBadge {...badge} isRaised={item.kind === "video"} />}
        </MediaTile>
      </View>
    </GestureDetector>
  );
}
