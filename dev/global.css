html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--background);
  overscroll-behavior: none;
  user-select: none;
}

#root {
  position: relative;
  display: flex;
  overflow: clip;
  /* A browser pan or zoom would cancel the app's gestures. A scroller re-enables its own pan. */
  touch-action: none;
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}

img {
  -webkit-user-drag: none;
}

/*
 * A phone keeps the layout of a covered screen. React Navigation hides it with `display: none` in a
 * browser, where a FlashList then measures every row as 0 and mounts them all.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
