import { createAudioPlayer } from "expo-audio";
import capture from "../../assets/sounds/capture.wav";
import countdown from "../../assets/sounds/countdown.wav";
import save from "../../assets/sounds/save.wav";
import star from "../../assets/sounds/star.wav";
import sticker from "../../assets/sounds/sticker.wav";
import { logError } from "../utils/logError";
import { configureAudioSession } from "./audioSession";

const SOUND_ASSETS = { capture, countdown, save, star, sticker };

// By default iOS deactivates the session after a sound ends, which would interrupt a recording.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export function createAudioService() {
  const playersByName = new Map();
  const pendingNames = new Set();

  function getPlayer(name) {
    if (!playersByName.has(name)) {
      playersByName.set(name, createAudioPlayer(SOUND_ASSETS[name], PLAYER_OPTIONS));
    }
    return playersByName.get(name);
  }

  async function playFromStart(name) {
    const player = getPlayer(name);
    // On Android a finished player resumes when it is rewound, even in silent mode.
    player.pause();
    pendingNames.add(name);
    await configureAudioSession();
    if (player.currentTime > 0) await player.seekTo(0);

    const isStillPending = pendingNames.delete(name);
    if (isStillPending) player.play();
  }

  return {
    playSound(name) {
      playFromStart(name).catch(logError);
    },
    stopSounds() {
      pendingNames.clear();
      playersByName.forEach((player) => player.pause());
    },
  };
}
