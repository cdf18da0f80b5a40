import { selectActiveItems, selectItem, selectRemovedItems } from "../../app/stores/mediaSelectors";
import { createMediaStore } from "../../app/stores/mediaStore";
import { createFakeServices } from "../fakes/createFakeServices";
import { seedMediaItems } from "./mediaFixtures";

export const SAMPLE_RECIPE = {
  filterId: "sunny",
  stickers: [{ stickerId: "crown", x: 0.5, y: 0.25, scale: 0.3, rotation: 0.1 }],
  strokes: [{ color: "#FF0000", width: 0.02, points: [0.1, 0.2, 0.3, 0.4] }],
  frameId: null,
};

export function getIds(items) {
  return items.map((item) => item.id);
}

export function createSeededServices(items = []) {
  const services = createFakeServices();
  seedMediaItems(services, items);
  return services;
}

/** Returns the actions of a new, unloaded media store, with shorthands for its selectors. */
export function createMediaDriver(services) {
  const store = createMediaStore(services);
  const actions = Object.entries(store.getState()).filter(
    ([, value]) => typeof value === "function",
  );
  return {
    ...Object.fromEntries(actions),
    services,
    store,
    addPhoto: (fields) =>
      store
        .getState()
        .addItem({ kind: "photo", file: services.files.addTemporaryFile(), ...fields }),
    getItem: (id) => selectItem(store.getState(), id),
    getActiveItems: () => selectActiveItems(store.getState()),
    getRemovedItems: () => selectRemovedItems(store.getState()),
  };
}

/** Loads and reconciles a new media store, as a launch of the app does. */
export async function launchMedia(services) {
  const media = createMediaDriver(services);
  await media.loadItems();
  await media.reconcileItems();
  return media;
}

export function launchMediaWithItems(items) {
  return launchMedia(createSeededServices(items));
}
