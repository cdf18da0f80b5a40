import { CONTROL_ROLES } from "./controls";

const MIN_SIZES_PT = { parent: 44, compactChild: 48, child: 56 };
const COMPACT_WIDTH_PT = 320;
const TOLERANCE_PT = 1;

// One CSS query costs a fraction of a role query for each of CONTROL_ROLES.
const CONTROL_SELECTOR = [
  "a[href]",
  "button",
  "input",
  "textarea",
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

// An icon's glyph is text too, but it is neither a letter nor a digit.
const READABLE_NAME = /[\p{L}\p{N}]/u;

/** Runs in the page. Scrollers and ancestors are reported by index, since elements cannot leave it. */
function measureControls(allElements) {
  const isExposed = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest("[aria-hidden=true]");
  const modal = [...document.querySelectorAll("[aria-modal=true]")].findLast(isExposed);
  const elements = allElements.filter(
    (element) => isExposed(element) && (!modal || modal.contains(element)),
  );
  const isScrollable = (element, axis) =>
    /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const scrollers = [...document.querySelectorAll("div")].filter(
    (element) => isScrollable(element, "X") || isScrollable(element, "Y"),
  );

  return elements.map((element) => {
    const ownScrollers = scrollers.filter((scroller) => scroller.contains(element));
    return {
      name: element.ariaLabel || element.textContent,
      tag: element.cloneNode().outerHTML,
      isParentGear: element.closest("[data-testid=parent-gear]") !== null,
      bounds: element.getBoundingClientRect().toJSON(),
      // The layout size is unaffected by a press or entrance animation.
      sizePt: Math.min(element.offsetWidth, element.offsetHeight),
      scrollsX: ownScrollers.some((scroller) => isScrollable(scroller, "X")),
      scrollsY: ownScrollers.some((scroller) => isScrollable(scroller, "Y")),
      scrollerIndex: scrollers.indexOf(ownScrollers.at(-1)),
      outermostIndex: elements.findIndex((candidate) => candidate.contains(element)),
    };
  });
}

function getMinSizePt(control, audience, viewport) {
  if (audience === "parent" || control.isParentGear) return MIN_SIZES_PT.parent;
  return viewport.width <= COMPACT_WIDTH_PT ? MIN_SIZES_PT.compactChild : MIN_SIZES_PT.child;
}

function isReachable({ bounds, scrollsX, scrollsY }, viewport) {
  const fitsX = bounds.left >= -TOLERANCE_PT && bounds.right <= viewport.width + TOLERANCE_PT;
  const fitsY = bounds.top >= -TOLERANCE_PT && bounds.bottom <= viewport.height + TOLERANCE_PT;
  return (fitsX || scrollsX) && (fitsY || scrollsY);
}

// A control may contain another, and a list may scroll beneath a floating control.
function areOverlapping(first, second) {
  const getOverlapPt = (start, end) =>
    Math.min(first.bounds[end], second.bounds[end]) -
    Math.max(first.bounds[start], second.bounds[start]);
  return (
    first.outermostIndex !== second.outermostIndex &&
    first.scrollerIndex === second.scrollerIndex &&
    getOverlapPt("left", "right") > TOLERANCE_PT &&
    getOverlapPt("top", "bottom") > TOLERANCE_PT
  );
}

/** Describes each control that is unnamed, too small, outside the viewport or over another. */
export async function findLayoutViolations(page, audience) {
  const viewport = page.viewportSize();
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll(measureControls);
  const violations = [];

  controls.forEach((control, index) => {
    if (!READABLE_NAME.test(control.name)) violations.push(`${control.tag} has no accessible name`);
    const minSizePt = getMinSizePt(control, audience, viewport);
    if (control.sizePt < minSizePt) {
      violations.push(`"${control.name}" is ${control.sizePt} pt, expected at least ${minSizePt}`);
    }
    if (!isReachable(control, viewport)) {
      violations.push(`"${control.name}" is outside the viewport`);
    }
    for (const otherControl of controls.slice(index + 1)) {
      if (areOverlapping(control, otherControl)) {
        violations.push(`"${control.name}" overlaps "${otherControl.name}"`);
      }
    }
  });
  return violations;
}
