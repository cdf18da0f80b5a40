import "./SystemUi.css";
import { useSystemUi } from "./systemUiStore";

/** Draws the operating system's dialogs and notes over the app. */
export function SystemUi() {
  const { dialog, note } = useSystemUi();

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
