import { createGateStore } from "./gateStore";
import { createHuntStore } from "./huntStore";
import { createMediaStore } from "./mediaStore";
import { createSettingsStore } from "./settingsStore";
import { createSpaceStore } from "./spaceStore";
import { createTurnStore } from "./turnStore";
import { createUsageStore } from "./usageStore";

export function createStores(services) {
  const settings = createSettingsStore(services);

  return {
    settings,
    gate: createGateStore(services, settings),
    hunt: createHuntStore(services),
    media: createMediaStore(services),
    space: createSpaceStore(services),
    turn: createTurnStore(settings),
    usage: createUsageStore(services, settings),
  };
}
