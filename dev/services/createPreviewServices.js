import { createAudioService } from "../../app/services/audio";
import { crypto } from "../../app/services/crypto";
import { VideoPlayer } from "../../app/services/VideoPlayer";
import { SimulatedCamera } from "./camera/SimulatedCamera";
import { mail, photoLibrary, sharing } from "./exporting";
import { haptics, keepAwake, speech } from "./feedback";
import { files } from "./files";
import { keyValueStore } from "./keyValueStore";
import { orientation } from "./orientation";
import { permissions } from "./permissions";
import { createSystem } from "./system";
import { createPoster, createResizedCopy } from "./thumbnails";
import { createUsage } from "./usage";

export function createPreviewServices() {
  return {
    audio: createAudioService(),
    camera: { Preview: SimulatedCamera },
    crypto,
    files,
    haptics,
    images: { createResizedCopy },
    keepAwake,
    keyValueStore,
    mail,
    orientation,
    permissions,
    photoLibrary,
    sharing,
    speech,
    system: createSystem(),
    usage: createUsage(),
    videos: { createPoster, Player: VideoPlayer },
  };
}
