import { spacing } from "../../theme";
import { useScreenLayout } from "../useScreenLayout";

export const SIDE_TRAY_WIDTH = 360;
export const CARD_ASPECT_RATIO = 0.8;

const CARD_NAME_HEIGHT = 28;

// A cell holds a sticker; a card holds a filter or a frame.
const NARROW_SIZES = { cellSize: 56, cardSize: 68, tabHeight: 56 };
const PHONE_SIZES = { cellSize: 68, cardSize: 84, tabHeight: 72 };
const TABLET_SIZES = { cellSize: 72, cardSize: 120, tabHeight: 80 };

/** Adjusts `itemSize` so that the window's edge halves an item, which shows that a tray scrolls. */
function fitItemSize(itemSize, windowWidth) {
  const visibleWidth = windowWidth - spacing.md;
  return Math.round(visibleWidth / (Math.floor(visibleWidth / itemSize) + 0.5));
}

/** Returns the sizes of the tool panel: beside the photo in landscape, and below it otherwise. */
export function useEditorLayout() {
  const { width, isNarrow, isTablet, isLandscape } = useScreenLayout();
  const phoneSizes = isNarrow ? NARROW_SIZES : PHONE_SIZES;
  const sizes = isTablet ? TABLET_SIZES : phoneSizes;
  if (isLandscape) return { ...sizes, hasSidePanel: true };

  const cellSize = fitItemSize(sizes.cellSize, width);
  const cardSize = fitItemSize(sizes.cardSize, width);
  const trayHeight = Math.max(2 * cellSize, cardSize / CARD_ASPECT_RATIO + CARD_NAME_HEIGHT);
  return { ...sizes, cellSize, cardSize, trayHeight, hasSidePanel: false };
}
