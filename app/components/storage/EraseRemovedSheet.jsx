import { useState } from "react";
import { useMediaStore } from "../../context/AppContext";
import { selectRemovedItems } from "../../stores/mediaSelectors";
import { EraseSheet } from "./EraseSheet";

/** Asks before erasing everything in Recently removed. */
export function EraseRemovedSheet({ onErased, onClose }) {
  // The first value is kept, so that the question does not count down while items are erased.
  const [items] = useState(useMediaStore(selectRemovedItems));
  return <EraseSheet items={items} onErased={onErased} onDismiss={onClose} />;
}
