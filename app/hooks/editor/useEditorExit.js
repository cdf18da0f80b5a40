import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Leaves the Editor after a save. Any other way out asks first while there are changes. */
export function useEditorExit({ hasChanges, isSaving, savedItem }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const hasUnsavedChanges = hasChanges && !savedItem && !isDiscarded;

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (!isSaving) setBlockedAction(data.action);
  });

  useEffect(() => {
    if (savedItem) navigation.popTo("Viewer", { itemId: savedItem.id, tab: "all" });
  }, [navigation, savedItem]);

  useEffect(() => {
    if (isDiscarded && blockedAction) navigation.dispatch(blockedAction);
  }, [navigation, isDiscarded, blockedAction]);

  return {
    hasUnsavedChanges,
    isConfirmingDiscard: blockedAction !== null,
    confirmDiscard: () => setIsDiscarded(true),
    cancelDiscard: () => setBlockedAction(null),
  };
}
