import "./SystemUi.css";
import { updateScenario, useScenario } from "../scenario/scenarioStore";
import { useSystemUi } from "./systemUiStore";

const BACKGROUND_DIALOG = {
  title: "Glowbug is in the background",
  actions: ["Back to Glowbug"],
  onAction: () => updateScenario({ appState: "active" }),
};

/** Draws the operating system's dialogs and notes over the app. */
export function SystemUi() {
  const { dialog: requestedDialog, note } = useSystemUi();
  const isInBackground = useScenario(({ appState }) => appState === "background");
  const dialog = requestedDialog ?? (isInBackground ? BACKGROUND_DIALOG : null);

  return (
    <>
      {dialog && (
        <div className="system-scrim">
          <div
            className="system-dialog"
            role="dialog"
            aria-modal
            aria-label={dialog.title}
            data-testid="system-dialog"
          >
            <small>Simulated system dialog</small>
            <h2>{dialog.title}</h2>
            {dialog.content && <section>{dialog.content}</section>}
            <footer>
              {dialog.actions.map((action) => (
                <button key={action} onClick={() => dialog.onAction(action)}>
                  {action}
                </button>
              ))}
            </footer>
          </div>
        </div>
      )}
      {note && <output className="system-note">{note}</output>}
    </>
  );
}
