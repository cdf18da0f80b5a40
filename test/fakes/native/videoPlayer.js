/** A stand-in for an expo-video player whose source is still loading. */
export function createNativePlayer() {
  const subscriptions = new Set();

  return {
    status: "loading",
    duration: 0,
    play: jest.fn(),
    pause: jest.fn(),
    replay: jest.fn(),
    release: jest.fn(),
    generateThumbnailsAsync: jest.fn(async () => []),
    addListener(eventName, listener) {
      const subscription = {
        eventName,
        listener,
        remove: () => subscriptions.delete(subscription),
      };
      subscriptions.add(subscription);
      return subscription;
    },

    getListenerCount: () => subscriptions.size,
    emit(eventName, payload) {
      [...subscriptions]
        .filter((subscription) => subscription.eventName === eventName)
        .forEach(({ listener }) => listener(payload));
    },
  };
}
