import { millisecondsInWeek } from "date-fns/constants";
import { isRetentionExpired, planCleanup } from "../../app/utils/cleanup";
import { DEFAULT_SETTINGS } from "../../app/utils/settings";
import { getIds, SAMPLE_RECIPE } from "../support/mediaStoreSetup";
import { ignoreInjectedFault } from "./faultInjector";

// A count limit that a short sequence can exceed.
const CLEANUP_SETTINGS = { ...DEFAULT_SETTINGS, countLimit: 2 };

async function capturePhoto({ media, model }) {
  model.acknowledgeItem(await media.addPhoto());
}

function setStarred({ media, model, pickIds }, starred) {
  const ids = pickIds(media.getActiveItems());
  return model.trackChange({ ids, name: "starred", value: starred }, () =>
    media.setStarred(ids, starred),
  );
}

function removeItems({ media, model }, ids) {
  return model.trackChange({ ids, name: "isRemoved", value: true }, () =>
    media.softDeleteItems(ids),
  );
}

function eraseItems({ media, model }, ids) {
  return model.trackChange({ ids, name: "isErased", value: true }, () => media.purgeItems(ids));
}

/** What a user or the app does. `pickIds(items)` returns the ids of some of `items`. */
export const MEDIA_ACTIONS = {
  capturePhoto,

  async captureVideo({ media, model }) {
    const file = media.services.files.addTemporaryFile({ extension: "mov", durationSec: 3 });
    model.acknowledgeItem(await media.addItem({ kind: "video", file }));
  },

  async saveEdit({ media, model, pickIds }) {
    const [sourceId] = pickIds(media.getActiveItems().filter((item) => item.kind === "photo"));
    model.acknowledgeItem(await media.addPhoto({ sourceId, recipe: SAMPLE_RECIPE }), SAMPLE_RECIPE);
  },

  starItems: (context) => setStarred(context, true),

  unstarItems: (context) => setStarred(context, false),

  async exportItems({ media, model, pickIds }) {
    for (const id of pickIds(media.getActiveItems())) {
      await model.trackChange({ ids: [id], name: "isSaved", value: true }, () =>
        media.markSavedToLibrary(id),
      );
    }
  },

  deleteItems: (context) => removeItems(context, context.pickIds(context.media.getActiveItems())),

  runCleanup(context) {
    const items = context.media.getActiveItems();
    const plannedItems = planCleanup({ items, settings: CLEANUP_SETTINGS, nowMs: Date.now() });
    return removeItems(context, getIds(plannedItems));
  },

  restoreItems({ media, model, pickIds }) {
    const ids = pickIds(media.getRemovedItems());
    return model.trackChange({ ids, name: "isRemoved", value: false }, () =>
      media.restoreItems(ids),
    );
  },

  eraseRemovedItems: (context) =>
    eraseItems(context, context.pickIds(context.media.getRemovedItems())),

  eraseActiveItems: (context) =>
    eraseItems(context, context.pickIds(context.media.getActiveItems())),

  purgeAfterOneWeek({ media, model }) {
    jest.setSystemTime(Date.now() + millisecondsInWeek);
    const ids = getIds(
      media.getRemovedItems().filter((item) => isRetentionExpired(item, Date.now())),
    );
    return model.trackChange({ ids, name: "isErased", value: true }, media.purgeExpiredItems);
  },

  reconcileItems: ({ media }) => media.reconcileItems(),

  captureDuringReconciliation: (context) =>
    Promise.all([
      context.media.reconcileItems().catch(ignoreInjectedFault),
      capturePhoto(context)
        .then(() => capturePhoto(context))
        .catch(ignoreInjectedFault),
    ]),
};
