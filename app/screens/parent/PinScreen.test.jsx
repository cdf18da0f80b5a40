import { screen } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { createPinRecord, TEST_PIN } from "../../../test/support/gateFixtures";
import { createMediaItems } from "../../../test/support/mediaFixtures";
import { enterDigits, openParentArea, skipTime, solveGate } from "../../../test/support/parentArea";
import { press, renderApp, restartApp } from "../../../test/support/renderApp";
import { PARENT_SESSION_MS } from "../../utils/gateRules";

const OTHER_PIN = "7351";

const queryHome = () => screen.queryByText("Photos and videos");

function createServicesWithPin() {
  const services = createFakeServices();
  services.keyValueStore.setJson("gate", createPinRecord());
  return services;
}

async function renderPinStep(options) {
  const services = await renderApp({ services: createServicesWithPin(), ...options });
  await openParentArea();
  return services;
}

describe("parent PIN setup", () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await openParentArea("Parent PIN", "Set a PIN");
    await enterDigits(TEST_PIN);
  });

  test("enables the PIN after a matching confirmation", async () => {
    await enterDigits(TEST_PIN);

    expect(screen.getByText("Your PIN is on")).toBeOnTheScreen();
  });

  test("stores nothing after a different confirmation", async () => {
    await enterDigits(OTHER_PIN);

    expect(screen.getByText(/didn’t match/)).toBeOnTheScreen();
    expect(services.keyValueStore.getJson("gate").pin).toBeNull();
  });

  test("reports a failed write", async () => {
    services.keyValueStore.setFailing("setItem");

    await enterDigits(TEST_PIN);

    expect(screen.getByText(/The PIN was not saved/)).toBeOnTheScreen();
  });

  test("disables Enter for fewer than four digits", async () => {
    for (const digit of "048") await press(digit);

    expect(screen.getByLabelText("Enter")).toBeDisabled();
  });
});

describe("parent PIN management", () => {
  let services;

  beforeEach(async () => {
    services = await renderPinStep();
    await enterDigits(TEST_PIN);
    await press("Parent PIN");
  });

  test("a change replaces the previous PIN", async () => {
    await press("Change PIN");
    await enterDigits(OTHER_PIN);
    await enterDigits(OTHER_PIN);
    await restartApp(services);
    await openParentArea();

    await enterDigits(TEST_PIN);
    expect(queryHome()).toBeNull();
    await enterDigits(OTHER_PIN);
    expect(queryHome()).toBeOnTheScreen();
  });

  test("after removal the problem alone opens the gate", async () => {
    await press("Remove PIN");
    await press("Yes, remove it");
    await restartApp(services);

    await openParentArea();

    expect(queryHome()).toBeOnTheScreen();
  });

  test("a failed removal is reported", async () => {
    services.keyValueStore.setFailing("setItem");

    await press("Remove PIN");
    await press("Yes, remove it");

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  test("the PIN is required again after the session expires", async () => {
    await skipTime(PARENT_SESSION_MS);

    await solveGate();

    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });
});

describe("parent PIN at the gate", () => {
  test("three wrong PINs start the lockout, despite a correct answer between them", async () => {
    await renderPinStep();
    await enterDigits(OTHER_PIN);
    await enterDigits(OTHER_PIN);
    await press("Close");
    await openParentArea();

    await enterDigits(OTHER_PIN);

    expect(screen.getByLabelText("Try again in 30 seconds")).toBeOnTheScreen();
  });

  test("a storage error keeps the gate closed until a retry reads the PIN", async () => {
    const { keyValueStore } = await renderApp({ services: createServicesWithPin() });
    keyValueStore.setFailing("getItem");
    await press("Parent area");
    expect(screen.queryByLabelText("Enter")).toBeNull();

    keyValueStore.setFailing("getItem", false);
    await press("Try again");
    await solveGate();

    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });
});

describe("parent PIN reset", () => {
  beforeEach(async () => {
    await renderPinStep({ items: createMediaItems(3) });
    jest.setSystemTime(new Date(2030, 2, 4, 9, 30));
    await press("Forgot PIN");
    await press("Remove PIN in 24 hours");
  });

  test("shows the time of removal", () => {
    expect(screen.getByText(/will be removed on 5 March 2030, 09:30/)).toBeOnTheScreen();
  });

  test("is reported to the parent who enters the PIN", async () => {
    await enterDigits(TEST_PIN);
    expect(screen.getByText("Someone asked to reset your PIN")).toBeOnTheScreen();

    await press("Continue");

    expect(queryHome()).toBeOnTheScreen();
  });

  test("closes an unattended notice after the duration of a session", async () => {
    await enterDigits(TEST_PIN);

    await skipTime(PARENT_SESSION_MS);

    expect(screen.getByLabelText("Take photo")).toBeOnTheScreen();
  });

  test("removes the PIN after 24 hours and keeps the media", async () => {
    await press("Close");
    await skipTime(millisecondsInDay);

    await openParentArea("Continue");

    expect(screen.getByLabelText("Parent PIN")).toHaveAccessibilityValue({ text: "Off" });
    expect(screen.getByLabelText("Manage media")).toHaveAccessibilityValue({ text: "3" });
  });
});
