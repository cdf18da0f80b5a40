/** Keeps the next call of a fake's async `operation` pending until the returned function is called. */
export function delayNextCall(operation) {
  const implementation = operation.getMockImplementation();
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  operation.mockImplementationOnce((...args) => resumed.then(() => implementation(...args)));
  return resume;
}
