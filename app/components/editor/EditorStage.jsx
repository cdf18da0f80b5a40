import { useState } from "react";
import { View } from "react-native";
import { spacing } from "../../theme";
import { getPhotoRect } from "../../utils/photoRect";
import { Notice } from "../common/Notice";
import { EditorCanvas } from "./EditorCanvas";
import { styles } from "./EditorStage.styles";

const PHOTO_MARGIN = { x: spacing.lg, y: spacing.md };

/** The space between the top bar and the tool panel. It fits the photo in, under any notice. */
export function EditorStage({ session, editor, brush, isDrawing }) {
  const [photoRect, setPhotoRect] = useState(null);

  function handleLayout({ nativeEvent }) {
    setPhotoRect(getPhotoRect(session.photoSize, nativeEvent.layout, PHOTO_MARGIN));
  }

  return (
    <View testID="editor-stage" style={styles.stage} onLayout={handleLayout}>
      {photoRect && (
        <EditorCanvas
          session={session}
          editor={editor}
          brush={brush}
          isDrawing={isDrawing}
          photoRect={photoRect}
        />
      )}
      {editor.notice && <Notice {...editor.notice} style={styles.notice} />}
    </View>
  );
}
