import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../test/fakes/createFakeServices";
import { createMediaItems } from "../test/support/mediaFixtures";
import { renderApp } from "../test/support/renderApp";

test("App hides the splash screen after start-up", async () => {
  const { system } = await renderApp();

  expect(system.hideSplashScreen).toHaveBeenCalled();
});

describe("data from a newer schema version", () => {
  function renderWithNewerData() {
    const services = createFakeServices();
    services.keyValueStore.setJson("schemaVersion", 2);
    return renderApp({ services, items: createMediaItems(3) });
  }

  test("is refused with a message", async () => {
    await renderWithNewerData();

    expect(screen.getByText("Glowbug needs an update")).toBeOnTheScreen();
  });

  test("is left untouched", async () => {
    const { files, keyValueStore } = await renderWithNewerData();

    expect(keyValueStore.setItem).not.toHaveBeenCalled();
    expect(keyValueStore.removeItem).not.toHaveBeenCalled();
    expect(files.deleteFile).not.toHaveBeenCalled();
  });
});
