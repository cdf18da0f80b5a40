import { screen } from "@testing-library/react-native";
import {
  renderAppWithFreeBytes,
  renderAppWithPermissions,
  startRecording,
} from "../support/camera";
import { openViewer } from "../support/gallery";
import { createMediaItems } from "../support/mediaFixtures";
import { openParentArea } from "../support/parentArea";
import { advanceTime, press, renderApp } from "../support/renderApp";

function getSpokenTexts({ speech }) {
  return speech.speak.mock.calls.map(([text]) => text);
}

function getSoundNames({ audio }) {
  return audio.playSound.mock.calls.map(([name]) => name);
}

describe("voice prompts", () => {
  test("the permission screen is spoken", async () => {
    const services = await renderAppWithPermissions({ camera: "undetermined" });

    expect(getSpokenTexts(services)).toEqual(["Ask a grown-up to wake up the camera!"]);
  });

  test("low space is spoken once, although it is measured repeatedly", async () => {
    const services = await renderAppWithFreeBytes(0);

    await advanceTime(15_000);

    expect(getSpokenTexts(services)).toEqual(["Ask a grown-up to make space"]);
  });

  test("the end of a turn is spoken", async () => {
    const services = await renderApp({ settings: { turnMinutes: 2 } });

    await advanceTime(125_000);

    expect(getSpokenTexts(services)).toEqual(["Next friend’s turn!"]);
  });

  test("a failed capture is spoken", async () => {
    const services = await renderApp();
    services.camera.failNext("photo");

    await press("Take photo");

    expect(getSpokenTexts(services)).toEqual(["Oops! That one didn’t save"]);
  });

  test("the gate asks for a grown-up and does not speak its problem", async () => {
    const services = await renderApp();

    await press("Parent area");

    expect(getSpokenTexts(services)).toEqual(["Ask a grown-up"]);
  });

  test("any press stops the speech", async () => {
    const { speech } = await renderApp();
    await press("Parent area");
    speech.stop.mockClear();

    await press("1");

    expect(speech.stop).toHaveBeenCalled();
  });

  test("a blocker that appears on the Camera under another screen is not spoken", async () => {
    const services = await renderApp();
    await openParentArea();
    services.files.setFreeBytes(0);

    await press("Storage and cleanup");

    expect(screen.getByText("Ask a grown-up to make space", { hidden: true })).toBeTruthy();
    expect(getSpokenTexts(services)).toEqual(["Ask a grown-up"]);
  });

  test("a blocker that appeared under another screen is spoken on return", async () => {
    const services = await renderApp();
    await openParentArea();
    services.files.setFreeBytes(0);

    for (const name of ["Storage and cleanup", "Back", "Close"]) await press(name);

    expect(getSpokenTexts(services).at(-1)).toBe("Ask a grown-up to make space");
  });

  test("a prompt reaches a screen reader, even with the voice switched off", async () => {
    const { system } = await renderAppWithFreeBytes(0, { settings: { voiceEnabled: false } });

    expect(system.announce).toHaveBeenCalledWith("Ask a grown-up\nto make space");
  });

  test("Say it again repeats a hunt's prompt to a screen reader", async () => {
    const { system } = await renderApp();
    await press("Photo hunts");
    await press(/^Colour hunt/);
    system.announce.mockClear();

    await press("Say it again");

    expect(system.announce.mock.calls).toEqual([["Find something red"]]);
  });

  test("nothing is spoken while the voice is switched off", async () => {
    const services = await renderAppWithFreeBytes(0, { settings: { voiceEnabled: false } });

    expect(getSpokenTexts(services)).toEqual([]);
  });
});

describe("sounds", () => {
  test("a countdown ticks each second, then plays the capture sound", async () => {
    const services = await renderApp({ settings: { timerSec: 3 } });

    await press("Take photo");
    await advanceTime(3000);

    expect(getSoundNames(services)).toEqual(["countdown", "countdown", "countdown", "capture"]);
  });

  test("a star plays its sound", async () => {
    const services = await renderApp({ items: createMediaItems(1) });
    await openViewer();

    await press("Star");

    expect(getSoundNames(services)).toEqual(["star"]);
  });

  test("a recording stops earlier sounds and plays none", async () => {
    const services = await renderApp();

    await startRecording(3000);

    expect(services.audio.stopSounds).toHaveBeenCalled();
    expect(getSoundNames(services)).toEqual([]);
  });

  test("nothing plays while sounds are switched off", async () => {
    const services = await renderApp({ settings: { soundsEnabled: false } });

    await press("Take photo");

    expect(getSoundNames(services)).toEqual([]);
  });
});
