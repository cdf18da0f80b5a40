import { expect, openApp, tapControl, test } from "./support";

/** Resolves with the CSS properties that the page's animations change. */
function listAnimatedProperties(page) {
  return page.evaluate(() =>
    document
      .getAnimations()
      .flatMap((animation) => animation.effect.getKeyframes().flatMap(Object.keys)),
  );
}

async function celebrateCapture(page, reducedMotion) {
  await page.emulateMedia({ reducedMotion });
  await openApp(page);
  // Paused animations stay listed, however slow the machine is.
  await page.addStyleTag({ content: "* { animation-play-state: paused !important }" });
  await tapControl(page, "Take photo");
  await page.getByTestId("confetti").waitFor();
}

test("the celebration moves by default", async ({ page }) => {
  await celebrateCapture(page, "no-preference");

  await expect.poll(() => listAnimatedProperties(page)).toContain("transform");
});

test("the celebration only fades with Reduce Motion on", async ({ page }) => {
  await celebrateCapture(page, "reduce");

  await expect.poll(() => listAnimatedProperties(page)).toContain("opacity");
  expect(await listAnimatedProperties(page)).not.toContain("transform");
});
