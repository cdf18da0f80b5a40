import "./ScenarioPanel.css";
import { useScenario } from "../scenario/scenarioStore";
import { OptionRow } from "./OptionRow";
import { PANEL_GROUPS } from "./panelGroups";

export function ScenarioPanel({ isDisabled, deviceEvents, onChange, onRelaunch, onBackPress }) {
  const scenario = useScenario();
  const lastEvent = deviceEvents.at(-1);

  return (
    <fieldset className="panel" aria-label="Scenarios" disabled={isDisabled}>
      <header>
        <h1>Glowbug</h1>
        <p>The camera is simulated. Hold the gear for the parent area.</p>
      </header>

      {PANEL_GROUPS.map(({ title, rows }) => (
        <section key={title}>
          <h2>{title}</h2>
          {rows.map(({ needsRelaunch, ...row }) => (
            <OptionRow
              key={row.name}
              {...row}
              value={scenario[row.name]}
              onSelect={(value) => (needsRelaunch ? onRelaunch : onChange)({ [row.name]: value })}
            />
          ))}
        </section>
      ))}

      <footer>
        {scenario.platform === "android" && <button onClick={onBackPress}>Android Back</button>}
        <button onClick={() => onRelaunch({})}>Relaunch</button>
        <button onClick={() => window.location.assign("?reset=true")}>Reset everything</button>
      </footer>
      <output>
        {lastEvent ? `${lastEvent.type}: ${lastEvent.detail}` : "Haptics and speech appear here."}
      </output>
    </fieldset>
  );
}
