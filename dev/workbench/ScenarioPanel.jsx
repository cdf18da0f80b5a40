import "./ScenarioPanel.css";
import { useScenario } from "../scenario/scenarioStore";
import { OptionRow } from "./OptionRow";
import { PANEL_GROUPS } from "./panelGroups";

const RESUME_DELAY_MS = 200;

export function ScenarioPanel({ isDisabled, deviceEvents, onChange, onRelaunch, onBackPress }) {
  const scenario = useScenario();
  const lastEvent = deviceEvents.at(-1);

  function applyChanges(changes, readOn) {
    if (readOn === "launch") {
      onRelaunch(changes);
    } else if (readOn === "resume") {
      onChange({ ...changes, appState: "inactive" });
      setTimeout(() => onChange({ appState: "active" }), RESUME_DELAY_MS);
    } else {
      onChange(changes);
    }
  }

  return (
    <fieldset className="panel" aria-label="Scenarios" disabled={isDisabled}>
      <header>
        <h1>Glowbug</h1>
        <p>The camera is simulated. Hold the gear for the parent area.</p>
      </header>

      {PANEL_GROUPS.map(({ title, rows }) => (
        <section key={title}>
          <h2>{title}</h2>
          {rows.map(({ readOn, ...row }) => (
            <OptionRow
              key={row.name}
              {...row}
              value={scenario[row.name]}
              onSelect={(value) => applyChanges({ [row.name]: value }, readOn)}
            />
          ))}
        </section>
      ))}

      <footer>
        {scenario.os === "android" && <button onClick={onBackPress}>Android Back</button>}
        <button onClick={() => onRelaunch({})}>Relaunch</button>
        <button onClick={() => window.location.assign("?reset=true")}>Reset all</button>
      </footer>
      <output>
        {lastEvent ? `${lastEvent.type}: ${lastEvent.detail}` : "Haptics and speech appear here."}
      </output>
    </fieldset>
  );
}
