// The preview derives the safe-area insets from the viewport. After a layout check, a flow
// continues at the last size.
export const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
  { width: 390, height: 844 },
].map((viewport) => ({ name: `${viewport.width}x${viewport.height}`, viewport }));
