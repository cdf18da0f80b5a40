/**
 * Wraps each function of `implementations` in an async `jest.fn`, so that a test can count its calls
 * and fail one with `mockRejectedValueOnce`. `setFailing(operationName)` fails every call until
 * `setFailing(operationName, false)`.
 */
export function createFakeOperations(implementations) {
  const isFailingByName = {};

  const operations = Object.entries(implementations).map(([operationName, implementation]) => [
    operationName,
    jest.fn(async (...args) => {
      if (isFailingByName[operationName]) throw new Error(`${operationName}: injected failure`);
      return implementation(...args);
    }),
  ]);

  function setFailing(operationName, isFailing = true) {
    if (!(operationName in implementations)) {
      throw new Error(`setFailing: unknown operationName "${operationName}"`);
    }
    isFailingByName[operationName] = isFailing;
  }

  return { ...Object.fromEntries(operations), setFailing };
}
