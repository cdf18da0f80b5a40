import "./ignorePlaybackRejections";
import "@expo/metro-runtime";
import "./global.css";
import { logError } from "../app/utils/logError";
import { applyThemeVariables } from "./pageTheme";
import { getScenario, loadScenario } from "./scenario/scenarioStore";
import { startApp } from "./startApp";
import { startWorkbench } from "./workbench/startWorkbench";

const MIN_WORKBENCH_WIDTH_PX = 900;

async function startPreview() {
  applyThemeVariables();
  loadScenario();
  if (getScenario().frame && window.innerWidth >= MIN_WORKBENCH_WIDTH_PX) {
    await startWorkbench();
  } else {
    await startApp();
  }
}

startPreview().catch((error) => {
  document.body.textContent = `The preview failed to start. ${error.message}`;
  document.body.dataset.launchError = error.stack;
  logError(error);
});
