import * as database from "idb-keyval";
import { keyValueStore } from "../../app/services/keyValueStore";
import { getShardKey } from "../../app/storage/mediaShards";
import { getScenario, updateScenario } from "../scenario/scenarioStore";
import { loadFileSystem, resetFileSystem } from "../services/fileSystem";
import { createSeedGallery } from "./createSeedGallery";

const APPLIED_SEED_KEY = "appliedSeed";
const NEWER_SCHEMA_VERSION = 999;

async function replaceStoredData({ settings, records, newerSchema, ...itemCounts }) {
  const { items, filesByPath } = createSeedGallery(itemCounts, Date.now());
  const valuesByKey = {
    ...Object.groupBy(items, (item) => getShardKey(item.id)),
    ...(settings && { settings }),
    ...(newerSchema && { schemaVersion: NEWER_SCHEMA_VERSION }),
    ...records,
  };

  await resetFileSystem(filesByPath);
  await keyValueStore.clear();
  for (const [key, value] of Object.entries(valuesByKey)) {
    await keyValueStore.setItem(key, JSON.stringify(value));
  }
}

/** Loads the stored files. A seed replaces the stored data once, so a reload keeps later changes. */
export async function prepareStorage() {
  const { items, removed, burst, settings, records, newerSchema, reset } = getScenario();
  const seed = { items, removed, burst, settings, records, newerSchema };
  const seedJson = JSON.stringify(seed);
  const hasSeed = Object.values(seed).some((value) => value !== undefined);

  if (reset || (hasSeed && seedJson !== (await database.get(APPLIED_SEED_KEY)))) {
    await replaceStoredData(seed);
    await database.set(APPLIED_SEED_KEY, seedJson);
    updateScenario({ reset: false });
  }
  await loadFileSystem();
}
