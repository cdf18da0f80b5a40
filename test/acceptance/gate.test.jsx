import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { createFakeServices } from "../fakes/createFakeServices";
import {
  enterDigits,
  getProblemText,
  openParentArea,
  skipTime,
  solveGate,
} from "../support/parentArea";
import { advanceTime, press, renderApp, restartApp, runAndSettle } from "../support/renderApp";

const SESSION_MS = 5 * 60_000;

const queryHome = (options) => screen.queryByText("Photos and videos", options);
const queryProblem = () => screen.queryByTestId("gate-problem");

async function enterWrongAnswers(count) {
  for (let index = 0; index < count; index += 1) await enterDigits(1);
}

async function renderGate() {
  const services = await renderApp();
  await press("Parent area");
  return services;
}

describe("acceptance 6: three wrong answers lock the gate for 30 s", () => {
  test("the keypad is unavailable until 30 s have passed", async () => {
    await renderGate();
    await enterWrongAnswers(3);
    expect(screen.getByText("0:30")).toBeOnTheScreen();

    await advanceTime(29_750);

    expect(screen.getByText("0:01")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Enter")).toBeNull();
  });

  test("a correct answer after the lockout opens the parent area", async () => {
    await renderGate();
    await enterWrongAnswers(3);
    await advanceTime(30_000);

    await solveGate();

    expect(queryHome()).toBeOnTheScreen();
  });
});

describe("parent gate", () => {
  test("does not read its record at launch", async () => {
    const { keyValueStore } = await renderApp();

    expect(keyValueStore.getItem).not.toHaveBeenCalledWith("gate");
  });

  test("mounts no parent screen before a correct answer", async () => {
    await renderGate();
    await enterWrongAnswers(1);

    expect(queryHome({ includeHiddenElements: true })).toBeNull();
  });

  test("shows a new problem and the remaining attempts after a wrong answer", async () => {
    await renderGate();
    const firstProblemText = getProblemText();

    await enterWrongAnswers(1);

    expect(getProblemText()).not.toBe(firstProblemText);
    expect(screen.getByText("Not quite. 2 tries left")).toBeOnTheScreen();
  });

  test("does not count an empty answer as an attempt", async () => {
    await renderGate();

    await press("Enter");

    expect(screen.getByText("3 tries left")).toBeOnTheScreen();
  });

  test("deletes the last digit", async () => {
    await renderGate();

    for (const keyName of ["4", "7", "Delete last digit"]) await press(keyName);

    expect(screen.getByLabelText("Your answer: 4")).toBeOnTheScreen();
  });

  test("keeps the failed attempts when closed and reopened", async () => {
    await renderGate();
    await enterWrongAnswers(2);

    await press("Close");
    await press("Parent area");

    expect(screen.getByText("1 try left")).toBeOnTheScreen();
  });

  test("keeps the lockout after a restart", async () => {
    const services = await renderGate();
    await enterWrongAnswers(3);

    await restartApp(services);
    await press("Parent area");

    expect(screen.getByLabelText("Try again in 30 seconds")).toBeOnTheScreen();
  });

  test("speaks its prompt once and never the problem", async () => {
    const { speech } = await renderGate();
    await enterWrongAnswers(3);

    expect(speech.speak.mock.calls).toEqual([["Ask a grown-up"]]);
  });

  test("announces the problem in words to a screen reader", async () => {
    const { system } = await renderGate();
    const [left, , right] = getProblemText().split(" ");
    const question = new RegExp(`What is ${left} (plus|minus|times) ${right}\\?`);

    expect(queryProblem()).toHaveAccessibleName(question);
    expect(system.announce).toHaveBeenLastCalledWith(expect.stringMatching(question));
  });
});

describe("link to the system settings", () => {
  async function renderSettingsGate() {
    const services = createFakeServices();
    services.permissions.setStatus("camera", "denied");
    await renderApp({ services });
    await press("Open settings");
    return services;
  }

  test("stays closed after a wrong answer", async () => {
    const { system } = await renderSettingsGate();

    await enterWrongAnswers(1);

    expect(system.openSettings).not.toHaveBeenCalled();
  });

  test("opens after a correct answer and returns to the calling screen", async () => {
    const { system } = await renderSettingsGate();

    await solveGate();

    expect(system.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText("Open settings")).toBeOnTheScreen();
  });
});

describe("parent session", () => {
  let system;

  beforeEach(async () => {
    ({ system } = await renderApp());
    await openParentArea("Turn timer");
  });

  test("expires 5 minutes after the correct answer, regardless of activity", async () => {
    await skipTime(SESSION_MS - 1000);
    await press("5 min");
    expect(queryProblem()).toBeNull();

    await advanceTime(1000);

    expect(queryProblem()).toBeOnTheScreen();
  });

  test("hides the mounted screen from screen readers on expiry", async () => {
    await skipTime(SESSION_MS);

    expect(screen.queryByText("Turn timer")).toBeNull();
    expect(screen.getByText("Length of a turn", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("dismisses the keyboard on expiry", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await skipTime(SESSION_MS);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("resumes on the same screen after another correct answer", async () => {
    await skipTime(SESSION_MS);

    await solveGate();

    expect(screen.getByText("Length of a turn")).toBeOnTheScreen();
  });

  test("returns to the Camera on Android Back after expiry", async () => {
    await skipTime(SESSION_MS);

    await runAndSettle(system.pressBack);

    expect(queryHome({ includeHiddenElements: true })).toBeNull();
    expect(screen.getByLabelText("Take photo")).toBeOnTheScreen();
  });

  test("expires on foreground when timers were suspended", async () => {
    await runAndSettle(() => system.setAppState("background"));
    jest.setSystemTime(Date.now() + SESSION_MS);

    await runAndSettle(() => system.setAppState("active"));

    expect(queryProblem()).toBeOnTheScreen();
  });

  test("expires when the clock moves to before its start", async () => {
    await skipTime(-SESSION_MS);

    expect(queryProblem()).toBeOnTheScreen();
  });

  test.each(["inactive", "background"])("continues after a system sheet (%s)", async (appState) => {
    await runAndSettle(() => system.setAppState(appState));
    await runAndSettle(() => system.setAppState("active"));

    expect(screen.getByText("Length of a turn")).toBeOnTheScreen();
  });

  test("ends on return to a child's screen", async () => {
    await press("Back");
    await press("Close");

    await press("Parent area");

    expect(queryProblem()).toBeOnTheScreen();
  });
});
