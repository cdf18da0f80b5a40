import { updateScenario, useScenario } from "../scenario/scenarioStore";
import { PERMISSION_LABELS } from "../services/permissions";

export function PermissionSwitches() {
  const scenario = useScenario();

  return Object.entries(PERMISSION_LABELS).map(([name, label]) => (
    <label key={name}>
      {label}
      <input
        type="checkbox"
        checked={scenario[`${name}Permission`] === "granted"}
        onChange={({ target }) =>
          updateScenario({ [`${name}Permission`]: target.checked ? "granted" : "denied" })
        }
      />
    </label>
  ));
}
