import { createFakeServices } from "../../test/fakes/createFakeServices";
import { createFakeKeyValueStore } from "../../test/fakes/keyValueStore";
import fixture from "../../test/fixtures/schemaVersion1.json";
import { createMediaDriver, launchMedia } from "../../test/support/mediaStoreSetup";
import { createSettingsStore } from "../stores/settingsStore";
import { checkSchemaVersion } from "./schemaVersion";

function createFixtureServices() {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(fixture.entries))
    services.keyValueStore.setJson(key, value);
  for (const path of fixture.documentPaths) services.files.addDocumentFile(path);
  return services;
}

describe("first launch", () => {
  test("checkSchemaVersion stores version 1", async () => {
    const keyValueStore = createFakeKeyValueStore();

    expect(await checkSchemaVersion(keyValueStore)).toBe("supported");
    expect(keyValueStore.getEntries()).toEqual({ schemaVersion: "1" });
  });

  test("checkSchemaVersion resolves when the version cannot be written", async () => {
    const keyValueStore = createFakeKeyValueStore();
    keyValueStore.setFailing("setItem");

    expect(await checkSchemaVersion(keyValueStore)).toBe("supported");
  });
});

describe("data of schema version 1", () => {
  const [original, removedPhoto] = fixture.entries["media:3f"];
  const [video] = fixture.entries["media:a7"];
  const [edit] = fixture.entries["media:c5"];

  test("is supported", async () => {
    expect(await checkSchemaVersion(createFixtureServices().keyValueStore)).toBe("supported");
  });

  test("loads every item", async () => {
    const media = await launchMedia(createFixtureServices());

    expect(media.getActiveItems()).toEqual([edit, video, original]);
    expect(media.getRemovedItems()).toEqual([removedPhoto]);
  });

  test("loads the recipe", async () => {
    const { mediaId, ...recipe } = fixture.entries[`recipe:${edit.id}`];
    const media = await launchMedia(createFixtureServices());

    expect(await media.loadRecipe(mediaId)).toEqual(recipe);
  });

  test("loads the settings", async () => {
    const store = createSettingsStore(createFixtureServices());

    await store.getState().loadSettings();

    expect(store.getState().settings).toMatchObject(fixture.entries.settings);
  });
});

describe("data of a newer schema version", () => {
  let services;

  beforeEach(() => {
    services = createFixtureServices();
    services.keyValueStore.setJson("schemaVersion", 2);
    services.keyValueStore.setJson("media:3f", { format: "unknown" });
  });

  test("is reported as newer", async () => {
    expect(await checkSchemaVersion(services.keyValueStore)).toBe("newer");
  });

  test("keeps its version when the version cannot be read", async () => {
    services.keyValueStore.setFailing("getItem");

    await checkSchemaVersion(services.keyValueStore);

    expect(services.keyValueStore.getJson("schemaVersion")).toBe(2);
  });

  test.each(["reconcileItems", "purgeExpiredItems", "addPhoto"])(
    "is left untouched by %s",
    async (actionName) => {
      const entries = services.keyValueStore.getEntries();
      await checkSchemaVersion(services.keyValueStore);

      await expect(createMediaDriver(services)[actionName]()).rejects.toThrow("found 2");

      expect(services.keyValueStore.getEntries()).toEqual(entries);
      expect(services.files.getDocumentPaths()).toEqual(fixture.documentPaths);
    },
  );
});
