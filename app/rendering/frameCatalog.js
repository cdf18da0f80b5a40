import { createDinosaursFrame } from "./frames/dinosaurs";
import { createFlowersFrame } from "./frames/flowers";
import { createInstantFrame } from "./frames/instant";
import { createJungleFrame } from "./frames/jungle";
import { createPartyFrame } from "./frames/party";
import { createRainbowFrame } from "./frames/rainbow";
import { createSeaFrame } from "./frames/sea";
import { createSnowFrame } from "./frames/snow";
import { createSpaceFrame } from "./frames/space";
import { createSweetsFrame } from "./frames/sweets";

// `createShapes` receives a size whose shorter edge has this length. A longer edge gets more
// repeats of each motif, so that nothing stretches.
const SHORT_EDGE_UNITS = 100;
// Every frame is opaque at least this far in from each edge.
const OPAQUE_BORDER_UNITS = 5.8;

const FRAMES = [
  { id: "rainbow", createShapes: createRainbowFrame },
  { id: "space", createShapes: createSpaceFrame },
  { id: "party", createShapes: createPartyFrame },
  { id: "jungle", createShapes: createJungleFrame },
  { id: "sea", createShapes: createSeaFrame },
  { id: "dinosaurs", createShapes: createDinosaursFrame },
  { id: "sweets", createShapes: createSweetsFrame },
  { id: "flowers", createShapes: createFlowersFrame },
  { id: "snow", createShapes: createSnowFrame },
  { id: "instant", createShapes: createInstantFrame },
];

export const FRAME_IDS = FRAMES.map((frame) => frame.id);

function getUnitScale(size) {
  return Math.min(size.width, size.height) / SHORT_EDGE_UNITS;
}

/** Returns how far in from each edge of `size` the frame hides the photo; 0 without a frame. */
export function getOpaqueBorderWidth(frameId, size) {
  return FRAME_IDS.includes(frameId) ? OPAQUE_BORDER_UNITS * getUnitScale(size) : 0;
}

/** Returns the frame as one shape that fits `size`; it is empty for a null or unknown `frameId`. */
export function createFrameShape(frameId, size) {
  const frame = FRAMES.find(({ id }) => id === frameId);
  const scale = getUnitScale(size);
  const sizeInUnits = { width: size.width / scale, height: size.height / scale };
  return { scale, children: frame ? frame.createShapes(sizeInUnits) : [] };
}

function listShapeStickerIds({ stickerId, children = [] }) {
  return stickerId ? [stickerId] : children.flatMap(listShapeStickerIds);
}

/** A frame uses the same stickers at every size. */
export function listFrameStickerIds(frameId) {
  return listShapeStickerIds(createFrameShape(frameId, { width: 1, height: 1 }));
}
