const CONTROL_SELECTORS = ["button", "checkbox", "link", "radio", "switch", "tab"].map(
  (role) => `[role=${role}]`,
);

function hasScrollOverflow(style) {
  return style.overflowX === "auto" || style.overflowY === "auto";
}

/**
 * Gesture Handler sets `touch-action: none` on each control, so a list of controls cannot scroll.
 * This overrides it inside ScrollViews only, since elsewhere a browser pan would cancel a gesture.
 * Call it after importing the app, when the ScrollView style rules exist.
 */
export function enableTouchScrolling() {
  const scrollerSelectors = [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule && hasScrollOverflow(rule.style))
    .map((rule) => rule.selectorText);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`:is(${scrollerSelectors.join()}) :is(${CONTROL_SELECTORS.join()}) {
    touch-action: pan-x pan-y !important;
  }`);
  document.adoptedStyleSheets.push(styleSheet);
}

/** Returns the nearest scroller, or null if a view inside it handles the drag itself. */
function findDraggableScroller(target) {
  for (let element = target; element; element = element.parentElement) {
    const style = getComputedStyle(element);
    if (style.touchAction === "none" || element.matches("input, textarea, [role=slider]")) break;
    if (hasScrollOverflow(style)) return element;
  }
  return null;
}

/** Lets a mouse drag scroll a list, as a finger does. */
export function enableMouseScrolling() {
  let drag = null;

  function startDrag({ target, pointerType, clientX, clientY }) {
    const scroller = pointerType === "mouse" ? findDraggableScroller(target) : null;
    drag = scroller && {
      scroller,
      originX: scroller.scrollLeft + clientX,
      originY: scroller.scrollTop + clientY,
    };
  }

  function continueDrag({ buttons, clientX, clientY }) {
    if (buttons === 0) drag = null;
    if (!drag) return;
    drag.scroller.scrollLeft = drag.originX - clientX;
    drag.scroller.scrollTop = drag.originY - clientY;
  }

  document.addEventListener("pointerdown", startDrag, { capture: true });
  document.addEventListener("pointermove", continueDrag, { capture: true });
}
