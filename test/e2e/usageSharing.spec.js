import { expect, openApp, tapControl, test, updateScenario } from "./support";

// The shared fixture fails any test that makes an unexpected request, so layout.spec.js is also a
// tour of every screen under network monitoring.

const USAGE_URL = "http://127.0.0.1:8091";
const COUNTS_URL = `${USAGE_URL}/v1/counts`;

test.use({ expectedOutboundUrls: [COUNTS_URL] });

test("with usage sharing on, the only request holds a date and the counts", async ({ page }) => {
  await page.route(COUNTS_URL, (route) => route.fulfill({ json: {} }));
  const requestPromise = page.waitForRequest(COUNTS_URL);
  await openApp(page, { usageUrl: USAGE_URL, settings: { usageSharing: true } });

  await tapControl(page, "Take photo");
  await page.getByTestId("confetti").waitFor();
  await updateScenario(page, { appState: "background" });
  await updateScenario(page, { appState: "active" });

  expect((await requestPromise).postDataJSON()).toEqual({
    periodStart: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    counts: { photo_taken: 1 },
  });
});
