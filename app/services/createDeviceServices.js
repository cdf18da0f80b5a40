import { createAudioService } from "./audio";
import { DeviceCamera } from "./camera/DeviceCamera";
import { crypto } from "./crypto";
import { createFilesService } from "./files";
import { haptics } from "./haptics";
import { images } from "./images";
import { keepAwake } from "./keepAwake";
import { keyValueStore } from "./keyValueStore";
import { mail } from "./mail";
import { orientation } from "./orientation";
import { permissions } from "./permissions";
import { photoLibrary } from "./photoLibrary";
import { sharing } from "./sharing";
import { createSpeechService } from "./speech";
import { createSystemService } from "./system";
import { createUsageService } from "./usageClient";
import { videos } from "./videos";

/** Builds the `services` of the app on a phone. Call it once, before the first render. */
export function createDeviceServices() {
  return {
    audio: createAudioService(),
    camera: { Preview: DeviceCamera },
    crypto,
    files: createFilesService(),
    haptics,
    images,
    keepAwake,
    keyValueStore,
    mail,
    orientation,
    permissions,
    photoLibrary,
    sharing,
    speech: createSpeechService(),
    system: createSystemService({ supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL }),
    usage: createUsageService(process.env.EXPO_PUBLIC_USAGE_URL),
    videos,
  };
}
