import { expect, tapControl, updateScenario } from "../../e2e/support";
import { openViewer } from "../../e2e/support/gallery";

const SCENARIO = { items: 24 };

const openGallery = (page) => tapControl(page, "Gallery");

async function openStarsTab(page) {
  await openGallery(page);
  await tapControl(page, "Stars");
}

export const states = [
  { name: "gallery-all", scenario: SCENARIO, prepare: openGallery },
  { name: "gallery-stars", scenario: SCENARIO, prepare: openStarsTab },
  { name: "gallery-empty", prepare: openGallery },
  { name: "gallery-stars-empty", scenario: { items: 1 }, prepare: openStarsTab },
  { name: "gallery-loading", scenario: { items: 6, reads: "slow" }, prepare: openGallery },
  { name: "gallery-load-failed", scenario: { items: 6, reads: "failing" }, prepare: openGallery },
  { name: "gallery-viewer-photo", scenario: SCENARIO, prepare: (page) => openViewer(page, 0) },
  { name: "gallery-viewer-starred", scenario: SCENARIO, prepare: (page) => openViewer(page, 1) },
  { name: "gallery-viewer-video", scenario: SCENARIO, prepare: (page) => openViewer(page, 2) },
  {
    name: "gallery-star-failed",
    scenario: SCENARIO,
    async prepare(page) {
      await openViewer(page);
      await updateScenario(page, { writes: "failing" });
      await tapControl(page, "Star");
      await expect(page.getByRole("dialog")).toBeVisible();
    },
  },
  {
    name: "gallery-slideshow",
    scenario: SCENARIO,
    async prepare(page) {
      await openGallery(page);
      await tapControl(page, "Slideshow");
    },
  },
].map((state) => ({ audience: "child", ...state }));
