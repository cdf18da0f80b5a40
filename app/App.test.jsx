import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../test/fakes/createFakeServices";
import { createMediaItems } from "../test/support/mediaFixtures";
import { press, renderApp } from "../test/support/renderApp";

test("App hides the splash screen after start-up", async () => {
  const { system } = await renderApp();

  expect(system.hideSplashScreen).toHaveBeenCalled();
});

test("App recovers from a render error through Try again", async () => {
  // React reports each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const services = createFakeServices();
  const previewSpy = jest.spyOn(services.camera, "Preview").mockImplementation(() => {
    throw new Error("Preview failed to render");
  });
  await renderApp({ services });
  expect(screen.getByText("Oops! Glowbug got dizzy")).toBeOnTheScreen();

  previewSpy.mockRestore();
  await press("Try again");

  expect(screen.getByLabelText("Take photo")).toBeEnabled();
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
