import { compareNewestFirst } from "../../app/utils/mediaOrder";
import { createFakeFiles } from "../fakes/files";
import { createFakeImages } from "../fakes/images";
import { createFakeKeyValueStore } from "../fakes/keyValueStore";
import { createFakeVideos } from "../fakes/videos";
import { createMediaDriver, getIds, SAMPLE_RECIPE } from "../support/mediaStoreSetup";
import { createFaultInjector } from "./faultInjector";
import { MEDIA_ACTIONS } from "./mediaActions";
import { createMediaModel } from "./mediaModel";

// With so few shards, a small gallery has both items that share a shard and items that do not.
const SHARD_COUNT = 3;

function createStorageServices() {
  const files = createFakeFiles();
  let idCount = 0;
  function createId() {
    idCount += 1;
    return `0${idCount % SHARD_COUNT}-${idCount}`;
  }
  return {
    crypto: { createId },
    files,
    images: createFakeImages(files),
    keyValueStore: createFakeKeyValueStore(),
    videos: createFakeVideos(files),
  };
}

/** Fails unless the stored records, files, thumbnails and recipes belong to each other exactly. */
function verifyConsistency(media) {
  const { files, keyValueStore } = media.services;
  const activeItems = media.getActiveItems();
  const items = [...activeItems, ...media.getRemovedItems()];
  const keys = Object.keys(keyValueStore.getEntries());
  const readRecords = (prefix) =>
    keys.filter((key) => key.startsWith(prefix)).flatMap(keyValueStore.getJson);

  expect({
    records: readRecords("media:").sort(compareNewestFirst),
    documentPaths: files.getDocumentPaths(),
    temporaryUris: files.getTemporaryUris(),
    orphanRecipes: readRecords("recipe:").filter(({ mediaId }) => !media.getItem(mediaId)),
    editsWithoutSource: items.filter(
      ({ sourceId }) => sourceId && !getIds(activeItems).includes(sourceId),
    ),
  }).toEqual({
    records: [...items].sort(compareNewestFirst),
    documentPaths: items.flatMap((item) => [item.filePath, item.thumbPath]).sort(),
    temporaryUris: [],
    orphanRecipes: [],
    editsWithoutSource: [],
  });
}

/** Starts from a gallery with an original, its edit, a starred photo and two removed photos. */
export async function createSimulation() {
  const services = createStorageServices();
  const model = createMediaModel();
  let injector;
  let media;

  function startProcess() {
    services.files.markTemporaryFilesStale();
    injector = createFaultInjector(services);
    media = createMediaDriver(injector.services);
  }

  async function seedGallery() {
    const original = await media.addPhoto();
    const edit = await media.addPhoto({ sourceId: original.id, recipe: SAMPLE_RECIPE });
    await media.setStarred(getIds([await media.addPhoto()]), true);
    await media.softDeleteItems(getIds([await media.addPhoto(), await media.addPhoto()]));
    for (const item of [...media.getActiveItems(), ...media.getRemovedItems()]) {
      model.acknowledgeItem(item, item.id === edit.id ? SAMPLE_RECIPE : null);
    }
  }

  /**
   * Runs one action with `fault`; `selection[index]` says whether it applies to the item at that
   * index. A killed process is replaced by one that has not loaded yet. Resolves with whether the
   * action reached the fault's step.
   */
  async function runCommand({ actionName, selection, fault = null }) {
    const pickIds = (items) => getIds(items.filter((_, index) => selection?.[index] ?? true));
    const { isKilled, wasInjected } = await injector.runWithFault(fault, async () => {
      await media.loadItems();
      await MEDIA_ACTIONS[actionName]({ media, model, pickIds });
    });
    if (isKilled) startProcess();
    return wasInjected;
  }

  async function restartAndVerify() {
    startProcess();
    await media.reconcileItems();
    await model.verifyItems(media);
    verifyConsistency(media);
  }

  startProcess();
  await seedGallery();
  return { runCommand, restartAndVerify };
}
