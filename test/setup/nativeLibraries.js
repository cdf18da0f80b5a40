jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The jestSetup of FlashList 2.0.2 does not load. These sizes match a 390×844 screen.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 130, height: 130 }),
}));

// The preset wraps this in jest.fn, which would record each of the scheduler's many calls.
performance.now = Date.now;
