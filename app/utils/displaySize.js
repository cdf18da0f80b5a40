/** Returns the largest size of `item` that fits in `bounds`. An item of unknown size fills them. */
export function getDisplaySize({ widthPx, heightPx }, bounds) {
  if (widthPx === 0) return { width: bounds.width, height: bounds.height };
  const scale = Math.min(bounds.width / widthPx, bounds.height / heightPx);
  return { width: widthPx * scale, height: heightPx * scale };
}
