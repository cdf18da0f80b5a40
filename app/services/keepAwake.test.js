import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { keepAwake } from "./keepAwake";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test.each([
  ["activate", activateKeepAwakeAsync],
  ["deactivate", deactivateKeepAwake],
])("keepAwake.%s passes its tag", (method, libraryFunction) => {
  keepAwake[method]("slideshow");

  expect(libraryFunction.mock.calls).toEqual([["slideshow"]]);
});
