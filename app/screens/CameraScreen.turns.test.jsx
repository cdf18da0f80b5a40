import { screen } from "@testing-library/react-native";
import { startRecording } from "../../test/support/camera";
import { advanceTime, press, renderApp, runAndSettle } from "../../test/support/renderApp";
import { getStoredItems } from "../../test/support/storedItems";
import { ProgressRing } from "../components/camera/ProgressRing";
import { colors } from "../theme";

async function renderTurn({ remainingSec, ...settings }) {
  const services = await renderApp({ settings: { turnMinutes: 2, ...settings } });
  await advanceTime((120 - remainingSec) * 1000);
  return services;
}

describe("the turn timer", () => {
  test("shows no ring while it is off", async () => {
    await renderApp();

    expect(screen.queryByLabelText(/^Turn,/)).not.toBeOnTheScreen();
  });

  test.each([
    { remainingSec: 16, expectedColor: colors.success },
    { remainingSec: 15, expectedColor: colors.danger },
  ])(
    "colours the ring $expectedColor with $remainingSec s left",
    async ({ remainingSec, expectedColor }) => {
      await renderTurn({ remainingSec });

      expect(screen.getByLabelText(/^Turn,/).findByType(ProgressRing).props.color).toBe(
        expectedColor,
      );
    },
  );

  test("keeps its ring on screen during a recording", async () => {
    await renderTurn({ remainingSec: 120 });

    await startRecording();

    expect(screen.getByLabelText(/^Turn,/)).toBeOnTheScreen();
  });

  test("pauses while the Gallery is open", async () => {
    await renderTurn({ remainingSec: 110 });

    await press("Gallery");
    await advanceTime(10_000);
    await press(screen.getAllByLabelText("Camera")[0]);

    expect(screen.getByLabelText("Turn, 1:50 left")).toBeOnTheScreen();
  });

  test("pauses in the background", async () => {
    const { system } = await renderTurn({ remainingSec: 110 });

    await runAndSettle(() => system.setAppState("background"));
    await advanceTime(10_000);

    expect(screen.getByLabelText("Turn, 1:50 left")).toBeOnTheScreen();
  });
});

describe("the end of a turn", () => {
  test("stops and saves a recording", async () => {
    const services = await renderTurn({ remainingSec: 3 });

    await startRecording(4000);

    expect(getStoredItems(services)).toMatchObject([{ kind: "video" }]);
  });

  test("cancels a countdown", async () => {
    const { camera } = await renderTurn({ remainingSec: 2, timerSec: 3 });

    await press("Take photo");
    await advanceTime(4000);

    expect(camera.takePhoto).not.toHaveBeenCalled();
  });

  test("ignores Start my turn for 1 s", async () => {
    await renderTurn({ remainingSec: 0 });

    await press("Start my turn");

    expect(screen.getByText("Next friend’s turn!")).toBeOnTheScreen();
  });

  test("leaves the gear and the gallery reachable", async () => {
    await renderTurn({ remainingSec: 0 });

    expect(screen.getByLabelText("Parent area")).toBeEnabled();
    expect(screen.getByLabelText("Gallery")).toBeEnabled();
  });
});
