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
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}

/* Gesture Handler sets `touch-action: none` inline, which stops a list of controls from scrolling. */
[role="button"],
[role="checkbox"],
[role="link"],
[role="radio"],
[role="switch"],
[role="tab"] {
  touch-action: pan-x pan-y !important;
}
