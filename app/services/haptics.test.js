import { impactAsync, notificationAsync } from "expo-haptics";
import { flushPromises } from "../../test/fakes/native/environment";
import { logError } from "../utils/logError";
import { haptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ["playLight", "light", impactAsync],
  ["playSuccess", "success", notificationAsync],
  ["playWarning", "warning", notificationAsync],
])("haptics.%s plays the %s feedback", (method, feedbackType, libraryFunction) => {
  haptics[method]();

  expect(libraryFunction).toHaveBeenLastCalledWith(feedbackType);
});

test("haptics logs a failure instead of throwing", async () => {
  impactAsync.mockRejectedValueOnce(new Error("No vibrator"));

  haptics.playLight();
  await flushPromises();

  expect(logError).toHaveBeenCalledWith(new Error("No vibrator"));
});
