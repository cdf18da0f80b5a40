import "./Workbench.css";
import { useState } from "react";
import { serializeScenario } from "../scenario/scenarioSchema";
import { getScenario, updateScenario } from "../scenario/scenarioStore";
import { PhoneFrame } from "./PhoneFrame";
import { ScenarioPanel } from "./ScenarioPanel";

function createLaunch() {
  const query = serializeScenario({ ...getScenario(), frame: false, insets: true });
  return { id: Date.now(), query };
}

/** The wide layout: the app in a phone frame, beside the scenario panel. */
export function Workbench() {
  const [launch, setLaunch] = useState(createLaunch);
  // The `window.preview` object of the app's iframe.
  const [preview, setPreview] = useState(null);
  const [deviceEvents, setDeviceEvents] = useState([]);

  function handleLoad({ target }) {
    const loadedPreview = target.contentWindow.preview;
    loadedPreview.subscribeToScenario(({ frame, insets, ...scenario }) => updateScenario(scenario));
    loadedPreview.subscribeToDeviceEvents(({ events }) => setDeviceEvents(events));
    updateScenario({ reset: false });
    setPreview(loadedPreview);
  }

  function relaunchApp(changes) {
    updateScenario(changes);
    setDeviceEvents([]);
    setPreview(null);
    setLaunch(createLaunch());
  }

  return (
    <main className="workbench">
      <PhoneFrame>
        <iframe key={launch.id} title="Glowbug" src={launch.query} onLoad={handleLoad} />
      </PhoneFrame>
      <ScenarioPanel
        isDisabled={preview === null}
        deviceEvents={deviceEvents}
        onChange={(changes) => preview.updateScenario(changes)}
        onRelaunch={relaunchApp}
        onBackPress={() => preview.pressBack()}
      />
    </main>
  );
}
