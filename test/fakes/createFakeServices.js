import { createFakeCamera } from "./camera";
import { createFakeCrypto } from "./crypto";
import { createFakeFiles } from "./files";
import { createFakeImages } from "./images";
import { createFakeKeepAwake } from "./keepAwake";
import { createFakeKeyValueStore } from "./keyValueStore";
import { createFakeOrientation } from "./orientation";
import { createFakePermissions } from "./permissions";
import { createFakePhotoLibrary } from "./photoLibrary";
import { createFakeSystem } from "./system";
import { createFakeUsageService } from "./usageClient";
import { createFakeVideos } from "./videos";

/**
 * Builds in-memory services; each property of the argument replaces the service of that name.
 * Passing the `files` and `keyValueStore` of an earlier result simulates a restart.
 * No fake imports React Native, so the logic tests can use them too.
 */
export function createFakeServices({
  files = createFakeFiles(),
  permissions = createFakePermissions(),
  ...overrides
} = {}) {
  return {
    audio: { playSound: jest.fn(), stopSounds: jest.fn() },
    camera: createFakeCamera({ files, permissions }),
    crypto: createFakeCrypto(),
    files,
    haptics: { playLight: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    images: createFakeImages(files),
    keepAwake: createFakeKeepAwake(),
    keyValueStore: createFakeKeyValueStore(),
    mail: { isAvailable: jest.fn(async () => true), compose: jest.fn(async () => {}) },
    orientation: createFakeOrientation(),
    permissions,
    photoLibrary: createFakePhotoLibrary({ files, permissions }),
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    speech: { speak: jest.fn(), stop: jest.fn() },
    system: createFakeSystem(),
    usage: createFakeUsageService(),
    videos: createFakeVideos(files),
    ...overrides,
  };
}
