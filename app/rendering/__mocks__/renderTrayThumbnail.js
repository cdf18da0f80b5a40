/** Names the preset instead of drawing it. CanvasKit would spend most of a test on 20 thumbnails. */
export async function renderTrayThumbnail({ filterId, frameId }) {
  return `data:,${filterId ?? frameId ?? "none"}`;
}
