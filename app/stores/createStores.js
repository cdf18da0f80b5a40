import { createExportStore } from "./exportStore";
import { createGateStore } from "./gateStore";
import { createHuntStore } from "./huntStore";
import { createMediaStore } from "./mediaStore";
import { createSettingsStore } from "./settingsStore";
import { createSpaceStore } from "./spaceStore";
import { createTurnStore } from "./turnStore";
import { createUsageStore } from "./usageStore";

export function createStores(services) {
  const settings = createSettingsStore(services);
  const media = createMediaStore(services);
  const usage = createUsageStore(services, settings);

  return {
    settings,
    export: createExportStore(services, { media, usage }),
    gate: createGateStore(services, settings),
    hunt: createHuntStore(services),
    media,
    space: createSpaceStore(services),
    turn: createTurnStore(settings),
    usage,
  };
}
