import { screen } from "@testing-library/react-native";
import LICENCES_BY_CATEGORY from "../../../assets/licences.json";
import packageManifest from "../../../package.json";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { createFakeSystem } from "../../../test/fakes/system";
import { createMediaItems, getTimestampDaysAgo } from "../../../test/support/mediaFixtures";
import { openParentArea } from "../../../test/support/parentArea";
import { renderApp, restartApp } from "../../../test/support/renderApp";

const getRowValue = (rowName) => screen.getByLabelText(rowName).props["aria-valuetext"];

describe("parent home", () => {
  test("shows the current value of each section", async () => {
    await renderApp({
      items: [
        ...createMediaItems(3),
        ...createMediaItems(2, { deletedAt: getTimestampDaysAgo(1) }),
      ],
      settings: { cleanupSchedule: "weekly", turnMinutes: 5, soundsEnabled: false },
    });

    await openParentArea();

    expect(getRowValue("Manage media")).toBe("3");
    expect(getRowValue("Storage and cleanup")).toBe("Weekly");
    expect(getRowValue("Recently removed")).toBe("2");
    expect(getRowValue("Turn timer")).toBe("5 min");
    expect(getRowValue("Sounds and voice")).toBe("Voice only");
    expect(getRowValue("Parent PIN")).toBe("Off");
    expect(getRowValue("Usage sharing")).toBe("Off");
  });

  test("links the first visit's tips to Notes", async () => {
    await renderApp();

    await openParentArea("Show me how");

    expect(screen.getByRole("heading", { name: "Notes" })).toBeOnTheScreen();
  });

  test("does not show dismissed tips after a restart", async () => {
    const services = await renderApp();
    await openParentArea("Got it");

    await restartApp(services);
    await openParentArea();

    expect(screen.queryByLabelText("Got it")).toBeNull();
  });
});

test("Turn timer stores the selected duration", async () => {
  const { keyValueStore } = await renderApp();

  await openParentArea("Turn timer", "10 min");

  expect(keyValueStore.getJson("settings").turnMinutes).toBe(10);
});

describe("Sounds and voice", () => {
  test.each([
    ["Sounds", { soundsEnabled: false, voiceEnabled: true }],
    ["Voice", { soundsEnabled: true, voiceEnabled: false }],
  ])("the %s switch stores only its own setting", async (switchName, expectedSettings) => {
    const { keyValueStore } = await renderApp();

    await openParentArea("Sounds and voice", switchName);

    expect(keyValueStore.getJson("settings")).toMatchObject(expectedSettings);
  });

  test("enabling sounds plays a sample", async () => {
    const { audio } = await renderApp({ settings: { soundsEnabled: false } });

    await openParentArea("Sounds and voice", "Sounds");

    expect(audio.playSound).toHaveBeenCalledTimes(1);
  });

  test("enabling the voice speaks a sample", async () => {
    const { speech } = await renderApp({ settings: { voiceEnabled: false } });

    await openParentArea("Sounds and voice", "Voice");

    expect(speech.speak.mock.calls).toEqual([["Hello! I’m Glowbug."]]);
  });
});

describe("Privacy & support", () => {
  test("shows the app version", async () => {
    const { system } = await renderApp();

    await openParentArea("Privacy & support");

    expect(screen.getByText(system.appVersion)).toBeOnTheScreen();
  });

  test("opens the text of a licence", async () => {
    await renderApp();

    await openParentArea("Privacy & support", "Licences", "Fredoka");

    expect(screen.getByText(/The Fredoka Project Authors/)).toBeOnTheScreen();
  });

  test("the output of scripts/generateLicences.mjs covers every dependency", () => {
    const listedNames = LICENCES_BY_CATEGORY.software.flatMap((licence) => licence.names);

    expect(listedNames).toEqual(expect.arrayContaining(Object.keys(packageManifest.dependencies)));
  });
});

describe("Notes", () => {
  test.each([
    ["ios", /then Guided Access/],
    ["android", /search for “App pinning”/],
  ])("lists the single-app lock steps for %s", async (platform, expectedStep) => {
    await renderApp({ services: createFakeServices({ system: createFakeSystem({ platform }) }) });

    await openParentArea("Notes");

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  test("links the deletion warning to Manage media", async () => {
    await renderApp({ items: createMediaItems(2) });

    await openParentArea("Notes", "Open Manage media");

    expect(screen.getAllByTestId("media-tile")).toHaveLength(2);
  });
});
