import NetInfo from "@react-native-community/netinfo";
import { createUsageService } from "./usageClient";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), fetch: jest.fn() }));

const USAGE_URL = "https://usage.test";
const BODY = { periodStart: "2025-01-06", counts: { photo_taken: 12 } };

const createClient = (usageUrl = USAGE_URL) => createUsageService(usageUrl).createClient();

function rejectOnAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener("abort", () => reject(new Error("aborted")));
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  globalThis.fetch = jest.fn(async () => ({ status: 200 }));
});

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  [USAGE_URL, true],
  ["", false],
  [undefined, false],
])("usageUrl %p gives isAvailable %p", (usageUrl, expected) => {
  expect(createUsageService(usageUrl).isAvailable).toBe(expected);
});

test("createClient disables NetInfo's reachability requests before any other call", () => {
  createClient();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
  expect(NetInfo.fetch).not.toHaveBeenCalled();
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])("isConnected %p gives isOnline %p", async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

  await expect(createClient().isOnline()).resolves.toBe(expected);
});

test.each([USAGE_URL, `${USAGE_URL}/`])("postCounts appends /v1/counts to %s", async (usageUrl) => {
  await createClient(usageUrl).postCounts(BODY);

  expect(fetch).toHaveBeenCalledWith("https://usage.test/v1/counts", expect.anything());
});

test("postCounts sends only the date and counts, with constant headers and no cookies", async () => {
  await createClient().postCounts({ ...BODY, itemId: "abc" });

  expect(fetch).toHaveBeenCalledWith(expect.anything(), {
    method: "POST",
    headers: {
      "Accept-Language": "en",
      "Content-Type": "application/json",
      "User-Agent": "Glowbug",
    },
    body: '{"periodStart":"2025-01-06","counts":{"photo_taken":12}}',
    credentials: "omit",
    redirect: "error",
    signal: expect.any(AbortSignal),
  });
});

test("postCounts resolves with the status code of an error response", async () => {
  fetch.mockResolvedValue({ status: 503 });

  await expect(createClient().postCounts(BODY)).resolves.toEqual({ statusCode: 503 });
});

test("postCounts aborts the request after 15 s", async () => {
  // Jest's fake timers do not control AbortSignal.timeout.
  const timeoutController = new AbortController();
  jest.spyOn(AbortSignal, "timeout").mockReturnValue(timeoutController.signal);
  fetch.mockImplementation(rejectOnAbort);

  const request = createClient().postCounts(BODY);
  timeoutController.abort();

  await expect(request).rejects.toThrow("aborted");
  expect(AbortSignal.timeout).toHaveBeenCalledWith(15_000);
});

test("shutDown aborts the request in progress", async () => {
  fetch.mockImplementation(rejectOnAbort);
  const client = createClient();

  const request = client.postCounts(BODY);
  client.shutDown();

  await expect(request).rejects.toThrow("aborted");
});
