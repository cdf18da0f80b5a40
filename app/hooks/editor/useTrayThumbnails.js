import { useEffect, useState } from "react";
import { FILTER_IDS } from "../../rendering/filterCatalog";
import { FRAME_IDS } from "../../rendering/frameCatalog";
import { waitForPaint } from "../../rendering/paintScheduling";
import { renderTrayThumbnail } from "../../rendering/renderTrayThumbnail";
import { logError } from "../../utils/logError";
import { CARD_ASPECT_RATIO } from "./useEditorLayout";

const THUMBNAIL_HEIGHT_PX = 270;
const THUMBNAIL_SIZE = {
  width: THUMBNAIL_HEIGHT_PX * CARD_ASPECT_RATIO,
  height: THUMBNAIL_HEIGHT_PX,
};

async function renderThumbnails({ imageLoader, photo }, recipeField, presetIds) {
  const renderEntry = async (presetId) => {
    const options = { imageLoader, photo, [recipeField]: presetId, size: THUMBNAIL_SIZE };
    return [presetId, await renderTrayThumbnail(options)];
  };
  return new Map(await Promise.all([null, ...presetIds].map(renderEntry)));
}

/**
 * Returns `filterUris` and `frameUris`: maps from preset id (null for None) to a thumbnail of the
 * session's photo. Each is empty at first, so that the photo is on screen before they render.
 */
export function useTrayThumbnails(session) {
  const [filterUris, setFilterUris] = useState(() => new Map());
  const [frameUris, setFrameUris] = useState(() => new Map());

  useEffect(() => {
    let isCancelled = false;

    async function renderTrays() {
      await waitForPaint();
      if (!isCancelled) setFilterUris(await renderThumbnails(session, "filterId", FILTER_IDS));
      await waitForPaint();
      if (!isCancelled) setFrameUris(await renderThumbnails(session, "frameId", FRAME_IDS));
    }

    renderTrays().catch(logError);
    return () => {
      isCancelled = true;
    };
  }, [session]);

  return { filterUris, frameUris };
}
