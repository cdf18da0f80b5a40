import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../fakes/createFakeServices";
import { createSamplePhoto } from "../fakes/sampleMedia";
import { delayNextCall } from "../support/delayNextCall";
import { createMediaItems, getTimestampDaysAgo, seedMediaItems } from "../support/mediaFixtures";
import { advanceTime, press, renderApp, restartApp, runAndSettle } from "../support/renderApp";
import { getStoredItems } from "../support/storedItems";

// Longer than the delay before the card returns and starts to save.
const CARD_DELAY_MS = 2500;

async function openColorHunt() {
  await press("Photo hunts");
  await press(/^Colour hunt/);
}

/** The fake camera's photo is blue and green. */
async function renderSearch(promptName, options) {
  const services = await renderApp(options);
  await openColorHunt();
  await press(promptName);
  return services;
}

/** Returns services whose colour hunt lacks only blue. */
function createServicesWithFiveFinds(itemOverrides) {
  const services = createFakeServices();
  const items = createMediaItems(5, itemOverrides);
  const [red, green, yellow, pink, purple] = items.map((item) => item.id);
  seedMediaItems(services, items, { fileBytes: createSamplePhoto().bytes });
  services.keyValueStore.setJson("photoHunts", {
    colors: { itemIdsByPromptId: { red, green, yellow, pink, purple }, collageId: null },
  });
  return services;
}

describe("photo hunt search", () => {
  test("the picker offers five hunts of six prompts", async () => {
    await renderApp();

    await press("Photo hunts");

    expect(screen.getAllByLabelText(/0 of 6 found$/)).toHaveLength(5);
  });

  test("choosing a prompt opens the Camera with its banner", async () => {
    await renderSearch("Blue");

    expect(screen.getByText("Find something blue")).toBeOnTheScreen();
    expect(screen.getByLabelText("Take photo")).toBeEnabled();
  });

  test("the next photo fills the cell", async () => {
    await renderSearch("Blue");

    await press("Take photo");
    await advanceTime(CARD_DELAY_MS);

    expect(screen.getByLabelText("Blue, found")).toBeOnTheScreen();
  });

  test("choosing a prompt selects photo mode", async () => {
    await renderApp();
    await press("Video mode");

    await openColorHunt();
    await press("Blue");

    expect(screen.getByLabelText("Photo mode")).toBeChecked();
  });

  test("video mode ends the search", async () => {
    await renderSearch("Blue");

    await press("Video mode");

    expect(screen.queryByText("Find something blue")).not.toBeOnTheScreen();
  });

  test("a photo taken after Stop looking fills no cell", async () => {
    const { keyValueStore } = await renderSearch("Blue");

    await press("Stop looking");
    await press("Take photo");

    expect(keyValueStore.getJson("photoHunts")).toBeNull();
  });

  test("progress survives a restart", async () => {
    const services = await renderSearch("Blue");
    await press("Take photo");

    await restartApp(services);
    await press("Photo hunts");

    expect(screen.getByLabelText("Colour hunt, 1 of 6 found")).toBeOnTheScreen();
  });

  test("progress that cannot be read is loaded by Try again", async () => {
    const { keyValueStore } = await renderApp({ services: createServicesWithFiveFinds() });
    keyValueStore.getItem.mockRejectedValueOnce(new Error("getItem: injected failure"));
    await press("Photo hunts");

    await press("Try again");

    expect(screen.getByLabelText("Colour hunt, 5 of 6 found")).toBeOnTheScreen();
  });

  test("a removed photo empties its cell", async () => {
    const services = createServicesWithFiveFinds((index) => ({
      deletedAt: index === 0 ? getTimestampDaysAgo(1) : null,
    }));
    await renderApp({ services });

    await press("Photo hunts");

    expect(screen.getByLabelText("Colour hunt, 4 of 6 found")).toBeOnTheScreen();
  });

  test("the turn timer applies", async () => {
    await renderSearch("Blue", { settings: { turnMinutes: 2 } });

    await advanceTime(120_000);

    expect(screen.getByText("Next friend’s turn!")).toBeOnTheScreen();
  });
});

describe("photo hunt colour check", () => {
  test("a miss says Look again! and keeps the photo", async () => {
    const services = await renderSearch("Red");

    await press("Take photo");

    expect(screen.getByText("Look again!")).toBeOnTheScreen();
    expect(getStoredItems(services)).toHaveLength(1);
  });

  test("the second photo of a double tap is not the second try", async () => {
    const { files } = await renderSearch("Red");
    const resumeStoring = delayNextCall(files.moveToDocuments);

    await press("Take photo");
    await press("Take photo");
    await runAndSettle(resumeStoring);

    expect(screen.getByText("Look again!")).toBeOnTheScreen();
  });

  test("the second try counts without the colour", async () => {
    await renderSearch("Red");

    await press("Take photo");
    await press("Take photo");

    expect(screen.getByText("You found it!")).toBeOnTheScreen();
  });
});

describe("photo hunt collage", () => {
  async function takeLastPhoto() {
    const services = await renderSearch("Blue", { services: createServicesWithFiveFinds() });
    await press("Take photo");
    return services;
  }

  test("a finished card adds a collage to the gallery", async () => {
    const services = await takeLastPhoto();

    await advanceTime(CARD_DELAY_MS);

    expect(screen.getByText("You found them all!")).toBeOnTheScreen();
    expect(getStoredItems(services)).toHaveLength(7);
  });

  test("reopening a finished card saves no second collage", async () => {
    const services = await takeLastPhoto();
    await advanceTime(CARD_DELAY_MS);

    await restartApp(services);
    await openColorHunt();
    await advanceTime(CARD_DELAY_MS);

    expect(getStoredItems(services)).toHaveLength(7);
  });

  test("Play again empties the card", async () => {
    await takeLastPhoto();
    await advanceTime(CARD_DELAY_MS);

    await press("Play again");

    expect(screen.getByLabelText("Find red!")).toBeOnTheScreen();
  });

  test("a failed save can be retried", async () => {
    const services = await takeLastPhoto();
    services.files.writeTemporaryFile.mockRejectedValueOnce(new Error("Disk full"));
    await advanceTime(CARD_DELAY_MS);

    await press("Try again");
    await advanceTime(CARD_DELAY_MS);

    expect(getStoredItems(services)).toHaveLength(7);
  });

  test("under 200 MB, the card asks for space", async () => {
    const { files } = await takeLastPhoto();
    files.setFreeBytes(100_000_000);

    await advanceTime(CARD_DELAY_MS);

    expect(screen.getByText("Ask a grown-up to make space")).toBeOnTheScreen();
    expect(files.writeTemporaryFile).not.toHaveBeenCalled();
  });
});
