import { useTranslation } from "react-i18next";
import { LoadingIndicator } from "../components/common/LoadingIndicator";
import { MascotMessage } from "../components/common/MascotMessage";
import { NightSky } from "../components/common/NightSky";
import { Screen } from "../components/common/Screen";
import { EditorTopBar } from "../components/editor/EditorTopBar";
import { EditorWorkspace } from "../components/editor/EditorWorkspace";
import { useEditSession } from "../hooks/editor/useEditSession";

export function EditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { status, session } = useEditSession(route.params.itemId);
  const closeEditor = () => navigation.goBack();

  if (status === "ready") return <EditorWorkspace session={session} onCancel={closeEditor} />;

  if (status === "failed") {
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
