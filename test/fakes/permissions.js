/** Starts with the camera and microphone granted. A prompt grants unless a test says otherwise. */
export function createFakePermissions() {
  const statuses = { camera: "granted", microphone: "granted", photoLibrary: "undetermined" };
  const promptResults = { camera: "granted", microphone: "granted", photoLibrary: "granted" };

  return {
    getStatus: jest.fn(async (name) => statuses[name]),
    request: jest.fn(async (name) => {
      if (statuses[name] === "undetermined") statuses[name] = promptResults[name];
      return statuses[name];
    }),

    isGranted: (name) => statuses[name] === "granted",
    setStatus(name, status) {
      statuses[name] = status;
    },
    /** Sets the status that results from the system prompt for `name`. */
    setPromptResult(name, status) {
      promptResults[name] = status;
    },
  };
}
