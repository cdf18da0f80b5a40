import { screen } from "@testing-library/react-native";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { openParentArea } from "../../../test/support/parentArea";
import { press, renderApp } from "../../../test/support/renderApp";

const ERROR_TITLE = "Change not saved";

describe("a failed write of the settings", () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await openParentArea("Turn timer");
    services.keyValueStore.setFailing("setItem");
    await press("5 min");
  });

  test("is reported on screen", () => {
    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
  });

  test("is announced to a screen reader", () => {
    expect(services.system.announce).toHaveBeenLastCalledWith(ERROR_TITLE);
  });

  test("is repeated by Try again", async () => {
    services.keyValueStore.setFailing("setItem", false);

    await press("Try again");

    expect(services.keyValueStore.getJson("settings").turnMinutes).toBe(5);
    expect(screen.queryByText(ERROR_TITLE)).toBeNull();
  });
});

describe("a failed read of the settings", () => {
  beforeEach(async () => {
    const services = createFakeServices();
    services.keyValueStore.setFailing("getItem");
    await renderApp({ services, settings: { turnMinutes: 5 } });
    services.keyValueStore.setFailing("getItem", false);
    await openParentArea("Turn timer");
  });

  test("is reported above the defaults", () => {
    expect(screen.getByText("Settings did not load")).toBeOnTheScreen();
  });

  test("is repeated by Try again", async () => {
    await press("Try again");

    expect(screen.getByLabelText("5 min")).toBeChecked();
  });
});
