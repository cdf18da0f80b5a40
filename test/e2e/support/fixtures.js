import { test as baseTest, expect } from "@playwright/test";

/** Playwright's `test`, which also fails on an uncaught error or rejection in the page. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack || error.message));
    await runTest(page);
    expect(pageErrors, "uncaught page errors").toEqual([]);
  },
});
