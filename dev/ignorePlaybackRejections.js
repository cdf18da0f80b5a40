// The web builds of expo-audio and expo-video discard the promise of `play()`. A browser rejects it
// when playback is paused early or autoplay is blocked, and neither is an error on a phone.
window.addEventListener(
  "unhandledrejection",
  (event) => {
    if (event.reason instanceof Error && /^(The )?play\(\)/.test(event.reason.message)) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
  },
  { capture: true },
);
