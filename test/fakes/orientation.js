export function createFakeOrientation() {
  const listeners = new Set();
  let deviceRotation = 0;

  return {
    subscribe: jest.fn((listener) => {
      listeners.add(listener);
      listener(deviceRotation);
      return () => {
        listeners.delete(listener);
      };
    }),

    getListenerCount: () => listeners.size,
    setDeviceRotation(degrees) {
      deviceRotation = degrees;
      listeners.forEach((listener) => listener(deviceRotation));
    },
  };
}
