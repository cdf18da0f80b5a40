import { createFakeOperations } from "./fakeOperations";

// Android stores a longer value without an error, but cannot read it back.
const MAX_READABLE_LENGTH = 2_000_000;

/** An in-memory `services.keyValueStore`. The controls are synchronous and are not counted as calls. */
export function createFakeKeyValueStore() {
  const textByKey = new Map();

  function getItem(key) {
    const text = textByKey.get(key) ?? null;
    if (text?.length > MAX_READABLE_LENGTH) throw new Error("Row too big to fit into CursorWindow");
    return text;
  }

  function setItem(key, text) {
    if (typeof text !== "string") {
      throw new Error(`setItem: expected a string for key "${key}", found ${typeof text}`);
    }
    textByKey.set(key, text);
  }

  function removeItem(key) {
    textByKey.delete(key);
  }

  return {
    ...createFakeOperations({
      getItem,
      multiGet: (keys) => keys.map((key) => [key, getItem(key)]),
      getAllKeys: () => [...textByKey.keys()],
      setItem,
      removeItem,
      multiRemove: (keys) => keys.forEach(removeItem),
    }),

    getEntries: () => Object.fromEntries(textByKey),
    getJson: (key) => JSON.parse(getItem(key)),
    setJson: (key, value) => setItem(key, JSON.stringify(value)),
    setText: setItem,
    clearEntries: () => textByKey.clear(),
  };
}
