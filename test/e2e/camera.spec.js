import {
  expect,
  getControls,
  openApp,
  pinch,
  reloadApp,
  restFinger,
  tapControl,
  test,
  waitForCamera,
} from "./support";

test.use({ reducedMotion: "no-preference" });

test("a photo and a video survive a reload, take a star and play in the slideshow", async ({
  page,
}) => {
  await openApp(page);

  await test.step("take a photo and a video", async () => {
    await tapControl(page, "Take photo");
    await tapControl(page, "Video mode");
    await tapControl(page, "Start recording");
    await expect(page.getByRole("timer")).not.toHaveText(/0:0[01]/);
    await expect(page.getByTestId("confetti")).toBeHidden();
    await tapControl(page, "Stop recording");
    await expect(page.getByTestId("confetti")).toBeVisible();
  });

  await test.step("find both after a reload", async () => {
    await reloadApp(page);
    await tapControl(page, "Gallery");
    await expect(getControls(page, /^Video, /)).toHaveCount(1);
    await expect(getControls(page, /^Photo, /)).toHaveCount(1);
  });

  await test.step("star the photo", async () => {
    await tapControl(page, /^Photo, /);
    await tapControl(page, "Star");
    await tapControl(page, "Back");
    await expect(getControls(page, /^Starred photo, /)).toHaveCount(1);
  });

  await test.step("play the video, then the photo, in the slideshow", async () => {
    await tapControl(page, "Slideshow");
    await page.waitForFunction(() => document.querySelector("video")?.currentTime > 0);
    await expect(page.getByTestId("current-slide").locator("video")).toHaveCount(0);
  });
});

test("the shutter works while a finger rests on the preview", async ({ page }) => {
  await openApp(page);
  await waitForCamera(page);

  await restFinger(page, { x: 40, y: 400 });
  await tapControl(page, "Take photo");

  await expect(page.getByTestId("confetti")).toBeVisible();
});

test("a pinch zooms the camera", async ({ page }) => {
  await openApp(page);
  await waitForCamera(page);

  await pinch(page, { x: 195, y: 360 }, { fromDistance: 40, toDistance: 340 });

  await expect(getControls(page, /^Zoom, [2-4]/)).toBeVisible();
});

test("a short tap on the gear shows a hint instead of the gate", async ({ page }) => {
  await openApp(page);

  await tapControl(page, "Parent area");

  await expect(page.getByText("Grown-ups: hold it")).toBeVisible();
});

test("a double tap on the timer advances it once", async ({ page }) => {
  await openApp(page);
  await waitForCamera(page);

  await getControls(page, "Timer, off").dblclick();

  await expect(getControls(page, "Timer, 3 seconds")).toBeVisible();
});
