// The preview derives the safe-area insets from the viewport.
export const SCREEN_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
].map((viewport) => ({ name: `${viewport.width}x${viewport.height}`, viewport }));
