import { array, assert, integer, property, record } from "fast-check";
import {
  createSticker,
  findStickerIndex,
  getHandleCenter,
  HANDLE_HIT_RADIUS,
  MAX_STICKER_SCALE,
  MIN_STICKER_EDGE,
  transformSticker,
} from "./stickerGeometry";

const photoRect = { x: 40, y: 12, width: 300, height: 400 };
const STICKER = { stickerId: "crown", x: 0.5, y: 0.5, scale: 0.4, rotation: 0 };

const coordinate = integer({ min: -1000, max: 1000 });
const pointPair = array(record({ x: coordinate, y: coordinate }), { minLength: 2, maxLength: 2 });
const pinchedSticker = record({ startPoints: pointPair, endPoints: pointPair }).map((points) =>
  transformSticker(STICKER, { ...points, photoRect }),
);

test("no pinch moves a sticker's centre off the photo", () => {
  assert(
    property(pinchedSticker, ({ x, y }) => {
      expect(Math.min(x, y)).toBeGreaterThan(0);
      expect(Math.max(x, y)).toBeLessThan(1);
    }),
  );
});

test("no pinch scales a sticker beyond its limits", () => {
  assert(
    property(pinchedSticker, ({ scale }) => {
      expect(scale).toBeGreaterThanOrEqual(MIN_STICKER_EDGE / photoRect.width);
      expect(scale).toBeLessThanOrEqual(MAX_STICKER_SCALE);
    }),
  );
});

test("a pinch with both fingers at one point gives a finite scale", () => {
  const points = Array(2).fill({ x: 150, y: 200 });
  const sticker = transformSticker(STICKER, { startPoints: points, endPoints: points, photoRect });
  expect(Number.isFinite(sticker.scale)).toBe(true);
});

test.each(["remove", "resize"])("the %s handle is always wholly on the stage", (handleName) => {
  const maxOffsetX = photoRect.x + photoRect.width / 2 - HANDLE_HIT_RADIUS;
  const maxOffsetY = photoRect.y + photoRect.height / 2 - HANDLE_HIT_RADIUS;
  assert(
    property(pinchedSticker, (sticker) => {
      const { x, y } = getHandleCenter(sticker, handleName, photoRect);
      expect(Math.abs(x - photoRect.width / 2)).toBeLessThanOrEqual(maxOffsetX);
      expect(Math.abs(y - photoRect.height / 2)).toBeLessThanOrEqual(maxOffsetY);
    }),
  );
});

test("findStickerIndex returns the topmost of overlapping stickers", () => {
  expect(findStickerIndex([STICKER, STICKER], { x: 150, y: 200 }, photoRect)).toBe(1);
});

test("findStickerIndex follows the sticker's rotation", () => {
  const corner = { x: 205, y: 255 };
  expect(findStickerIndex([STICKER], corner, photoRect)).toBe(0);
  expect(findStickerIndex([{ ...STICKER, rotation: Math.PI / 4 }], corner, photoRect)).toBe(-1);
});

test("createSticker gives consecutive stickers different positions", () => {
  expect(createSticker("crown", 1)).not.toEqual(createSticker("crown", 0));
});
