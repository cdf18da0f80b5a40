import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  addSticker,
  addStroke,
  areRecipesEqual,
  canAddSticker,
  getRemainingPointCount,
  removeSticker,
  replaceSticker,
} from "../../utils/editRecipe";
import { createHistory, pushRecipe, redoChange, undoChange } from "../../utils/recipeHistory";
import { createSticker } from "../../utils/stickerGeometry";
import { useNotice } from "../useNotice";
import { useSound } from "../useSound";
import { useVoice } from "../useVoice";
import { useStickerSelection } from "./useStickerSelection";

/** Holds the recipe, its history and the selected sticker, with an action for each change. */
export function useRecipeEditor({ baseRecipe, draftRecipe }) {
  const { t } = useTranslation();
  const playSound = useSound();
  const speakText = useVoice();
  const { notice, showNotice } = useNotice();
  // A resumed draft is one undo step.
  const [history, setHistory] = useState(() =>
    pushRecipe(createHistory(baseRecipe), draftRecipe ?? baseRecipe),
  );
  const recipe = history.present;
  const selection = useStickerSelection(recipe.stickers);

  function updateRecipe(getNextRecipe) {
    setHistory((current) => pushRecipe(current, getNextRecipe(current.present)));
  }

  function showLimitNotice(picture, text) {
    showNotice({ picture, text });
    speakText(text);
  }

  function stepThroughHistory(getNextHistory) {
    selection.clearSelection();
    setHistory(getNextHistory);
  }

  function handleAddSticker(stickerId) {
    if (!canAddSticker(recipe)) {
      showLimitNotice("unicorn", t("editor.limits.stickers"));
      return;
    }
    const stickerCount = recipe.stickers.length;
    updateRecipe((current) => addSticker(current, createSticker(stickerId, stickerCount)));
    selection.selectNewSticker(stickerCount);
    playSound("sticker");
  }

  function handleAddStroke(stroke) {
    updateRecipe((current) => addStroke(current, stroke));
    if (getRemainingPointCount(addStroke(recipe, stroke)) === 0) {
      showLimitNotice("crayon", t("editor.limits.drawing"));
    }
  }

  return {
    recipe,
    selection,
    notice,
    hasChanges: !areRecipesEqual(baseRecipe, recipe),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undo: () => stepThroughHistory(undoChange),
    redo: () => stepThroughHistory(redoChange),
    setFilter: (filterId) => updateRecipe((current) => ({ ...current, filterId })),
    setFrame: (frameId) => updateRecipe((current) => ({ ...current, frameId })),
    addSticker: handleAddSticker,
    replaceSticker: (index, sticker) =>
      updateRecipe((current) => replaceSticker(current, index, sticker)),
    removeSticker: (index) => updateRecipe((current) => removeSticker(current, index)),
    addStroke: handleAddStroke,
    clearStrokes: () => updateRecipe((current) => ({ ...current, strokes: [] })),
  };
}
