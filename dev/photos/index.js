import { Asset } from "expo-asset";
import astronaut from "./astronaut.jpg";
import brushes from "./brushes.jpg";
import cat from "./cat.jpg";
import dandelion from "./dandelion.jpg";
import dandelionVideo from "./dandelion.webm";
import dogs from "./dogs.jpg";
import fig from "./fig.jpg";
import meadow from "./meadow.jpg";
import mountains from "./mountains.jpg";
import stream from "./stream.jpg";
import streamVideo from "./stream.webm";
import sunset from "./sunset.jpg";

function createSample(assetModule, widthPx, heightPx) {
  return { uri: Asset.fromModule(assetModule).uri, widthPx, heightPx };
}

export const SAMPLE_PHOTOS = {
  dogs: createSample(dogs, 1200, 1600),
  cat: createSample(cat, 451, 300),
  brushes: createSample(brushes, 1365, 1074),
  mountains: createSample(mountains, 1600, 1200),
  fig: createSample(fig, 1600, 1200),
  dandelion: createSample(dandelion, 1600, 1200),
  meadow: createSample(meadow, 1600, 1200),
  astronaut: createSample(astronaut, 512, 512),
  sunset: createSample(sunset, 1600, 1200),
  stream: createSample(stream, 1200, 1600),
};

export const SAMPLE_VIDEOS = [
  { ...createSample(streamVideo, 480, 640), durationSec: 6, posterUri: SAMPLE_PHOTOS.stream.uri },
  {
    ...createSample(dandelionVideo, 640, 480),
    durationSec: 4,
    posterUri: SAMPLE_PHOTOS.dandelion.uri,
  },
];
