import { Dimensions, PixelRatio } from "react-native";
import { createDraftRepository } from "../../storage/recipeRecords";
import { selectItem } from "../../stores/mediaSelectors";
import { EMPTY_RECIPE } from "../../utils/editRecipe";
import { logError } from "../../utils/logError";

const PHOTO_ASPECT_RATIO = 4 / 3;

/** An edit reopens its recipe on its original. Any other photo is its own source. */
async function findSource(mediaState, itemId) {
  const item = selectItem(mediaState, itemId);
  if (!item) throw new Error(`findSource: no item has itemId ${itemId}`);

  const original = item.sourceId && selectItem(mediaState, item.sourceId);
  const recipe = original && (await mediaState.loadRecipe(itemId));
  return recipe
    ? { source: original, baseRecipe: recipe }
    : { source: item, baseRecipe: EMPTY_RECIPE };
}

/** Decodes a copy of the photo whose shorter edge spans the window's shorter edge. */
async function loadDisplayPhoto({ files, images }, imageLoader, sourceUri) {
  const { width, height } = Dimensions.get("window");
  const maxEdge = Math.min(width, height) * PHOTO_ASPECT_RATIO;
  const maxEdgePx = PixelRatio.getPixelSizeForLayoutSize(maxEdge);
  const copy = await images.createResizedCopy(sourceUri, { maxEdgePx });
  try {
    return await imageLoader.loadPhoto(copy.uri);
  } finally {
    files.deleteTemporaryFile(copy.uri).catch(logError);
  }
}

/** Resolves with everything that stays constant while the item `itemId` is edited. */
export async function loadEditSession({ services, mediaState, imageLoader, itemId }) {
  const { source, baseRecipe } = await findSource(mediaState, itemId);
  const sourceUri = services.files.getUri(source.filePath);
  const draftRepository = createDraftRepository(services.keyValueStore, itemId);
  const [photo, draft] = await Promise.all([
    loadDisplayPhoto(services, imageLoader, sourceUri),
    draftRepository.read(),
  ]);
  // If the original was removed since, the draft would repeat the layers that the edit shows.
  const hasDraft = draft?.sourceId === source.id;

  return {
    itemId,
    sourceId: source.id,
    sourceUri,
    baseRecipe,
    draftRecipe: hasDraft ? draft.recipe : null,
    draftRepository,
    imageLoader,
    photo,
    photoSize: { widthPx: photo.width(), heightPx: photo.height() },
  };
}
