import { useTranslation } from "react-i18next";
import { LoadingIndicator } from "../components/common/LoadingIndicator";
import { MascotMessage } from "../components/common/MascotMessage";
import { NightSky } from "../components/common/NightSky";
import { Screen } from "../components/common/Screen";
import { EditorTopBar } from "../components/editor/EditorTopBar";
import { EditorWorkspace } from "../components/editor/EditorWorkspace";
import { useEditSession } from "../hooks/editor/useEditSession";
import { useMediaItem } from "../hooks/useMediaItem";

export function EditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { status, session } = useEditSession(route.params.itemId);
  // A parent who makes space for the edit can erase its photo.
  const source = useMediaItem(session?.sourceId);
  const closeEditor = () => navigation.goBack();

  if (source) return <EditorWorkspace session={session} onCancel={closeEditor} />;

  if (status !== "loading") {
    return (
      <Screen background={<NightSky />}>
        <MascotMessage
          pose="error"
          title={t("editor.unreadable.title")}
          action={{
            icon: "arrow-back",
            label: t("editor.unreadable.action"),
            onPress: closeEditor,
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <EditorTopBar onCancel={closeEditor} />
      <LoadingIndicator />
    </Screen>
  );
}
