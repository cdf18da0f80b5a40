import { useScreenLayout } from "../useScreenLayout";

export const SIDE_TRAY_WIDTH = 360;

const MIN_TABLET_EDGE = 600;

// A tray is two cells high. A cell holds a sticker or a colour; a card, a filter or a frame.
const NARROW_SIZES = { cellSize: 52, cardSize: 76, tabHeight: 56 };
const PHONE_SIZES = { cellSize: 66, cardSize: 88, tabHeight: 72 };
const TABLET_SIZES = { cellSize: 72, cardSize: 120, tabHeight: 80 };

/** Returns the sizes of the tool panel, which is beside the photo in landscape and below it otherwise. */
export function useEditorLayout() {
  const { width, height, isNarrow, isLandscape } = useScreenLayout();
  const phoneSizes = isNarrow ? NARROW_SIZES : PHONE_SIZES;
  const isTablet = Math.min(width, height) >= MIN_TABLET_EDGE;

  return { ...(isTablet ? TABLET_SIZES : phoneSizes), hasSidePanel: isLandscape };
}
