import { Skia } from "@shopify/react-native-skia";

// A canvas belongs to its surface, which disposes it.
const UNTRACKED_METHOD_NAMES = ["getCanvas"];

function listMethodNames(object) {
  const names = [...Object.keys(object), ...Reflect.ownKeys(Object.getPrototypeOf(object))];
  return names.filter(
    (name) =>
      typeof object[name] === "function" &&
      !(name in Object.prototype) &&
      !UNTRACKED_METHOD_NAMES.includes(name),
  );
}

/**
 * Runs `callback`, and resolves with `{ created, undisposed }`: for each disposable Skia object
 * that it created or left undisposed, the name of the method that returned the object.
 */
export async function trackSkiaObjects(callback) {
  const recordsByObject = new Map();

  /** Returns a function that stops the tracking. */
  function trackMethodResults(owner, methodName) {
    const method = owner[methodName];
    owner[methodName] = (...args) => {
      const result = method.apply(owner, args);
      if (result?.dispose && !recordsByObject.has(result)) {
        listMethodNames(result).forEach((name) => trackMethodResults(result, name));
        recordsByObject.set(result, { methodName, disposeSpy: jest.spyOn(result, "dispose") });
      }
      return result;
    };
    return () => {
      owner[methodName] = method;
    };
  }

  const factories = [Skia, ...Object.values(Skia).filter((value) => typeof value === "object")];
  const stopFunctions = factories.flatMap((factory) =>
    listMethodNames(factory).map((name) => trackMethodResults(factory, name)),
  );
  try {
    await callback();
  } finally {
    stopFunctions.forEach((stopTracking) => stopTracking());
  }

  const records = [...recordsByObject.values()];
  const undisposedRecords = records.filter(({ disposeSpy }) => disposeSpy.mock.calls.length === 0);
  return {
    created: records.map((record) => record.methodName),
    undisposed: undisposedRecords.map((record) => record.methodName),
  };
}
