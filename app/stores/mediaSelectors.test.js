import * as fc from "fast-check";
import { createMediaItems, getTimestampDaysAgo } from "../../test/support/mediaFixtures";
import { getIds, launchMediaWithItems } from "../../test/support/mediaStoreSetup";
import { compareNewestFirst } from "../utils/mediaOrder";
import {
  selectActiveIds,
  selectActiveItems,
  selectItem,
  selectNewestItem,
  selectRemovedItems,
  selectStarredIds,
} from "./mediaSelectors";

jest.useFakeTimers();

test.each(["unknown", null])("selectItem returns null for the id %p", async (id) => {
  const { store } = await launchMediaWithItems(createMediaItems(1));

  expect(selectItem(store.getState(), id)).toBeNull();
});

test("selectNewestItem returns null while there is no item", async () => {
  const { store } = await launchMediaWithItems([]);

  expect(selectNewestItem(store.getState())).toBeNull();
});

test("selectNewestItem skips removed items", async () => {
  const items = createMediaItems(3);
  const { store, softDeleteItems } = await launchMediaWithItems(items);

  await softDeleteItems([items[0].id]);

  expect(selectNewestItem(store.getState())).toEqual(items[1]);
});

test("selectActiveIds returns the same array after a star", async () => {
  const { store, setStarred } = await launchMediaWithItems(createMediaItems(3));
  const activeIds = selectActiveIds(store.getState());

  await setStarred([activeIds[0]], true);

  expect(selectActiveIds(store.getState())).toBe(activeIds);
});

test("selectItem returns the same object after another item of its shard is starred", async () => {
  const items = createMediaItems(2, (index) => ({ id: `aa-${index}` }));
  const { store, setStarred } = await launchMediaWithItems(items);
  const item = selectItem(store.getState(), "aa-0");

  await setStarred(["aa-1"], true);

  expect(selectItem(store.getState(), "aa-0")).toBe(item);
});

test("selectActiveItems returns the same array while the records are unchanged", async () => {
  const state = (await launchMediaWithItems(createMediaItems(3))).store.getState();

  expect(selectActiveItems({ ...state })).toBe(selectActiveItems(state));
});

test("the lists equal a full sort of the records after any sequence of changes", async () => {
  // Pairs of items share a createdAt, which exercises the order by id.
  const seededItems = createMediaItems(8, (index) => ({
    createdAt: getTimestampDaysAgo(index % 4),
  }));
  const actions = {
    star: (media, ids) => media.setStarred(ids, true),
    unstar: (media, ids) => media.setStarred(ids, false),
    softDelete: (media, ids) => media.softDeleteItems(ids),
    restore: (media, ids) => media.restoreItems(ids),
    purge: (media, ids) => media.purgeItems(ids),
  };
  const commandArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(actions)),
    fc.subarray(getIds(seededItems), { maxLength: 4 }),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(commandArbitrary), async (commands) => {
      const media = await launchMediaWithItems(seededItems);
      for (const [actionName, ids] of commands) await actions[actionName](media, ids);

      const state = media.store.getState();
      const items = getIds(seededItems).map(media.getItem).filter(Boolean).sort(compareNewestFirst);
      const activeItems = items.filter((item) => item.deletedAt === null);
      expect(selectActiveItems(state)).toEqual(activeItems);
      expect(selectStarredIds(state)).toEqual(getIds(activeItems.filter((item) => item.starred)));
      expect(selectRemovedItems(state)).toEqual(items.filter((item) => item.deletedAt !== null));
    }),
  );
});
