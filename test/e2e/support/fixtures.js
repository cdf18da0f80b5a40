import { test as baseTest, expect } from "@playwright/test";

/** The preview loads its bundle and assets with GET requests to its own origin, and from memory. */
function isOutboundRequest(request, baseURL) {
  const url = new URL(request.url());
  const isLocal = url.protocol === "data:" || url.origin === new URL(baseURL).origin;
  return !isLocal || request.method() !== "GET";
}

/**
 * Playwright's `test`, which also fails on an uncaught error in the page, and on any outbound
 * request that is not in the `expectedOutboundUrls` option.
 */
export const test = baseTest.extend({
  expectedOutboundUrls: [[], { option: true }],

  async page({ page, baseURL, expectedOutboundUrls }, runTest) {
    const pageErrors = [];
    const outboundUrls = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack || error.message));
    page.on("request", (request) => {
      if (isOutboundRequest(request, baseURL)) outboundUrls.push(request.url());
    });

    await runTest(page);

    expect(pageErrors, "uncaught page errors").toEqual([]);
    expect(outboundUrls, "outbound requests").toEqual(expectedOutboundUrls);
  },
});
