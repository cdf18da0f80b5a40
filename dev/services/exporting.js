import { getScenario } from "../scenario/scenarioStore";
import { simulateOperation } from "../scenario/simulateOperation";
import { showSystemDialog, showSystemNote } from "../systemUi/systemUiStore";
import { getDeviceEvents, recordDeviceEvent } from "./deviceEvents";
import { getExistingFile, getPath } from "./fileSystem";

const INTERMITTENT_FAILURE_INTERVAL = 3;

let saveAttemptCount = 0;

export const photoLibrary = {
  async saveFile(uri) {
    await simulateOperation("librarySaves");
    saveAttemptCount += 1;
    if (
      getScenario().librarySaves === "intermittent" &&
      saveAttemptCount % INTERMITTENT_FAILURE_INTERVAL === 0
    ) {
      throw new Error("Simulated failure: librarySaves=intermittent");
    }
    // Rejects for a missing file, as the phone does.
    getExistingFile(uri);
    recordDeviceEvent("photoLibrary", getPath(uri));
    showSystemNote(`Simulated Photos: ${getDeviceEvents("photoLibrary").length} saved`);
  },
};

export const sharing = {
  async shareFile(uri) {
    recordDeviceEvent("share", getPath(uri));
    await showSystemDialog({ title: "Share a file", content: getPath(uri) });
  },

  async shareText({ title, message }) {
    recordDeviceEvent("share", message);
    await showSystemDialog({ title: `Share “${title}”`, content: message });
  },
};

export const mail = {
  isAvailable: async () => getScenario().mailAccount,

  async compose({ recipient, subject, body }) {
    const content = `To: ${recipient}\nSubject: ${subject}\n\n${body}`;
    recordDeviceEvent("mail", content);
    await showSystemDialog({ title: "New message", content });
  },
};
