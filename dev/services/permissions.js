import { getScenario, updateScenario } from "../scenario/scenarioStore";
import { showSystemDialog } from "../systemUi/systemUiStore";

export const PERMISSION_LABELS = {
  camera: "Camera",
  microphone: "Microphone",
  photoLibrary: "Add to Photos",
};

const PROMPT_TITLES = {
  camera: "Allow “Glowbug” to use the camera?",
  microphone: "Allow “Glowbug” to use the microphone?",
  photoLibrary: "Allow “Glowbug” to add to your Photos?",
};

async function getStatus(name) {
  return getScenario()[`${name}Permission`];
}

async function request(name) {
  if ((await getStatus(name)) === "undetermined") {
    const action = await showSystemDialog({
      title: PROMPT_TITLES[name],
      actions: ["Don’t Allow", "Allow"],
    });
    updateScenario({ [`${name}Permission`]: action === "Allow" ? "granted" : "denied" });
  }
  return getStatus(name);
}

export const permissions = { getStatus, request };
