import { expect } from "@playwright/test";
import { getCenter } from "./gestures";
import { startTouches } from "./touchscreen";

export const CONTROL_ROLES = [
  "button",
  "tab",
  "switch",
  "radio",
  "checkbox",
  "slider",
  "link",
  "textbox",
];

// The app ignores a second tap within 400 ms and 48 pt. These values add a margin to each.
const REPEATED_TAP_INTERVAL_MS = 450;
const REPEATED_TAP_DISTANCE_PT = 56;

const lastTapsByPage = new WeakMap();

/** Locates the controls in the accessibility tree. `name` is an exact string or a RegExp. */
export function getControls(page, name) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce(
    (combinedLocator, locator) => combinedLocator.or(locator),
  );
}

/** Runs in the page. Unlike Playwright's actionability check, it accepts a pulsing control. */
async function getPressability(element) {
  const measureCenter = async () => {
    await new Promise(requestAnimationFrame);
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const previousCenter = await measureCenter();
  const { x, y } = await measureCenter();

  if (Math.hypot(x - previousCenter.x, y - previousCenter.y) > 1) return "moving";
  if (element.closest("[aria-disabled=true]")) return "disabled";
  if (element.contains(document.elementFromPoint(x, y))) return "ready";
  element.scrollIntoView({ block: "center", inline: "center" });
  return "covered or outside the viewport";
}

async function waitForRepeatedTapGuard(page, point) {
  const lastTap = lastTapsByPage.get(page);
  if (lastTap && Math.hypot(point.x - lastTap.x, point.y - lastTap.y) < REPEATED_TAP_DISTANCE_PT) {
    await page.waitForTimeout(Math.max(0, lastTap.timeMs + REPEATED_TAP_INTERVAL_MS - Date.now()));
  }
}

async function pressControl(page, target, waitForRelease) {
  const isName = typeof target === "string" || target instanceof RegExp;
  const locator = isName ? getControls(page, target) : target;
  await expect
    .poll(() => locator.evaluate(getPressability), `${locator} accepts a press`)
    .toBe("ready");
  const point = await getCenter(locator);
  await waitForRepeatedTapGuard(page, point);

  const touch = await startTouches(page, [point]);
  await waitForRelease?.();
  await touch.release();
  lastTapsByPage.set(page, { ...point, timeMs: Date.now() });
}

/** Taps `target`: a control's exact accessible name, a RegExp for it, or a locator. */
export function tapControl(page, target) {
  return pressControl(page, target);
}

/** Taps each of `targets` in order. */
export async function tapControls(page, ...targets) {
  for (const target of targets) await tapControl(page, target);
}

/** Holds `target` until the `result` locator is visible. */
export function longPress(page, target, result) {
  return pressControl(page, target, () => result.waitFor());
}
