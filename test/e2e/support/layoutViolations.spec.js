import { expect, test } from "@playwright/test";
import { findLayoutViolations } from "./layoutViolations";

function createButton(name, { left = 0, size = 60 } = {}) {
  return `<button style="position:absolute;left:${left}px;width:${size}px;height:${size}px">${name}</button>`;
}

const CASES = [
  {
    title: "reports a small control",
    html: createButton("A", { size: 50 }),
    expected: ['"A" is 50 pt, expected at least 56'],
  },
  {
    title: "reports overlapping controls",
    html: createButton("A") + createButton("B", { left: 30 }),
    expected: ['"A" overlaps "B"'],
  },
  {
    title: "reports a control outside the viewport",
    html: createButton("A", { left: 360 }),
    expected: ['"A" is outside the viewport'],
  },
  {
    title: "reports an unnamed control",
    html: createButton(""),
    expected: [expect.stringContaining("has no accessible name")],
  },
  {
    title: "reports a control whose only text is an icon's glyph",
    html: createButton("\uf101"),
    expected: [expect.stringContaining("has no accessible name")],
  },
  {
    title: "ignores controls that are hidden from a screen reader",
    html: `<div aria-hidden="true">${createButton("A", { size: 10 })}</div>`,
    expected: [],
  },
  {
    title: "ignores controls behind a modal",
    html: `${createButton("A")}<div aria-modal="true">${createButton("B")}</div>`,
    expected: [],
  },
];

for (const { title, html, expected } of CASES) {
  test(`findLayoutViolations ${title}`, async ({ page }) => {
    await page.setContent(html);

    expect(await findLayoutViolations(page, "child")).toEqual(expected);
  });
}
