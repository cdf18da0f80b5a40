import { createVideoPlayer } from "expo-video";
import pTimeout from "p-timeout";
import { images } from "./images";
import { runThenRelease } from "./runThenRelease";
import { VideoPlayer } from "./VideoPlayer";

const LOAD_TIMEOUT_MS = 5000;

// The first frames of a recording can be dark while the exposure settles.
const POSTER_TIME_SEC = 0.5;

/** Resolves with the duration in seconds. Until it is known, iOS generates no thumbnail. */
async function waitForDuration(player, uri) {
  let subscriptions;
  const duration = new Promise((resolve, reject) => {
    function checkPlayer() {
      if (player.status === "error") reject(new Error(`createPoster: cannot load ${uri}`));
      else if (player.duration > 0) resolve(player.duration);
    }
    // Either event can be the first to follow the duration, depending on the platform.
    subscriptions = [
      player.addListener("sourceLoad", checkPlayer),
      player.addListener("statusChange", checkPlayer),
    ];
    checkPlayer();
  });

  try {
    return await pTimeout(duration, {
      milliseconds: LOAD_TIMEOUT_MS,
      message: `createPoster: ${uri} did not load within ${LOAD_TIMEOUT_MS} ms`,
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

// This player must not play or be muted: either one changes the iOS audio session under the camera.
async function createPoster(uri, { maxEdgePx }) {
  return runThenRelease(createVideoPlayer(uri), async (player) => {
    const durationSec = await waitForDuration(player, uri);
    const timeSec = Math.min(POSTER_TIME_SEC, durationSec / 2);
    const [frame] = await player.generateThumbnailsAsync([timeSec]);
    if (!frame) throw new Error(`createPoster: no frame at ${timeSec} s of ${uri}`);

    const poster = await runThenRelease(frame, () =>
      images.createResizedCopy(frame, { maxEdgePx }),
    );
    return { ...poster, durationSec };
  });
}

export const videos = { createPoster, Player: VideoPlayer };
