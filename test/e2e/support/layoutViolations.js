import { getControls } from "./controls";

const MIN_SIZES_PT = { parent: 44, compactChild: 48, child: 56 };
const COMPACT_WIDTH_PT = 320;
const TOLERANCE_PT = 1;

/** Runs in the page. Scrollers and ancestors are reported by index, since elements cannot leave it. */
function measureControls(allElements) {
  const modal = [...document.querySelectorAll("[aria-modal=true]")].findLast(
    (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
  );
  const elements = allElements.filter((element) => !modal || modal.contains(element));
  const isScrollable = (element, axis) =>
    /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const scrollers = [...document.querySelectorAll("div")].filter(
    (element) => isScrollable(element, "X") || isScrollable(element, "Y"),
  );

  return elements.map((element) => {
    const ownScrollers = scrollers.filter((scroller) => scroller.contains(element));
    return {
      name: element.ariaLabel || element.textContent,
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
  const controls = await getControls(page).evaluateAll(measureControls);
  const violations = await getControls(page, /^\s*$/).evaluateAll((elements) =>
    elements.map((element) => `${element.cloneNode().outerHTML} has no accessible name`),
  );

  controls.forEach((control, index) => {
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
