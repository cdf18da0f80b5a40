import { TEST_PIN } from "../support/gateFixtures";
import { expect, getControls, openApp, pressBack, reloadApp, test } from "./support";
import { enterDigits, expireSession, openParentArea } from "./support/parentArea";

test("a new PIN is required after a restart", async ({ page }) => {
  await openApp(page);
  await openParentArea(page, "Parent PIN", "Set a PIN");
  await enterDigits(page, TEST_PIN);
  await enterDigits(page, TEST_PIN);
  await expect(page.getByText("Your PIN is on")).toBeVisible();

  await reloadApp(page);
  await openParentArea(page);
  await expect(page.getByText("Enter your PIN", { exact: true })).toBeVisible();
  await enterDigits(page, TEST_PIN);

  await expect(getControls(page, "Manage media")).toBeVisible();
});

test("Back on the gate of an expired session returns to the Camera", async ({ page }) => {
  await openApp(page, { os: "android" });
  await openParentArea(page, "Privacy & support", "Contact support");
  await getControls(page, "Message").fill("An unfinished message");
  await expireSession(page);
  await expect(getControls(page, "Message")).toHaveCount(0);

  await pressBack(page);

  await expect(getControls(page, "Take photo")).toBeVisible();
});
