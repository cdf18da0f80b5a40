import { renderEditedPhoto } from "../../app/rendering/renderEditedPhoto";
import { EMPTY_RECIPE } from "../../app/utils/editRecipe";
import { createFakeFiles } from "../fakes/files";
import { addTestPhoto, decodeBitmap } from "./skiaPixels";

/** Saves a test photo with the given EditRecipe fields, and resolves with the decoded file. */
export async function saveTestPhoto(photoOptions, recipeFields = {}) {
  const files = createFakeFiles();
  const sourceUri = await addTestPhoto(files, photoOptions);
  const recipe = { ...EMPTY_RECIPE, ...recipeFields };
  return decodeBitmap(await renderEditedPhoto({ files, sourceUri, recipe }));
}
