import { FlashList } from "@shopify/flash-list";

const NO_SCROLL_ANCHORING = { disabled: true };

/** A FlashList that shows items added at its top, which the default would scroll past. */
export function MediaList(listProps) {
  return <FlashList maintainVisibleContentPosition={NO_SCROLL_ANCHORING} {...listProps} />;
}
