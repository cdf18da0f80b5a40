import { getCentroid, getDistance } from "./points";
import {
  findStickerIndex,
  getHandleCenter,
  getSelectionEdge,
  getStickerCenter,
  HANDLE_HIT_RADIUS,
  resizeSticker,
  transformSticker,
} from "./stickerGeometry";

const HANDLE_NAMES = ["resize", "remove"];
const DRAG_START_DISTANCE = 4;
// A tap on the remove handle may slide this far. Beyond it, the finger drags the sticker.
const MAX_REMOVE_TAP_DISTANCE = 20;
// Fingers that land within this interval are one pinch, even if they straddle a small sticker.
const PINCH_START_INTERVAL_MS = 200;
// A second finger farther than this from a sticker's outline is resting.
const MAX_PINCH_DISTANCE = 110;

/**
 * `pointers` are the fingers on the stage. `drag` is null, or the `handleName`, `startPointers`
 * and `startSticker` of the gesture on the selected sticker, and whether it `hasMoved`.
 */
export function createStickerGestureState(stickers) {
  return { stickers, selectedIndex: -1, pointers: [], drag: null };
}

function findHandleName(sticker, point, photoRect) {
  "worklet";
  // At the stage's edge a handle overlaps its sticker, whose centre must stay draggable.
  const centerDistance = getDistance(point, getStickerCenter(sticker, photoRect));
  const hitRadius = Math.min(HANDLE_HIT_RADIUS, centerDistance);
  return HANDLE_NAMES.find(
    (handleName) => getDistance(point, getHandleCenter(sticker, handleName, photoRect)) < hitRadius,
  );
}

function getDragPointers({ drag, pointers }) {
  "worklet";
  return pointers.filter(({ id }) => drag?.startPointers.some((pointer) => pointer.id === id));
}

/** Measures the drag from here on, so that the sticker does not jump when a finger joins or lifts. */
function anchorDrag(state, startPointers, handleName) {
  "worklet";
  const startSticker = state.stickers[state.selectedIndex];
  const hasMoved = state.drag?.hasMoved ?? false;
  return { ...state, drag: { handleName, startPointers, startSticker, hasMoved } };
}

function startDrag(state, touch, photoRect) {
  "worklet";
  const selectedSticker = state.stickers[state.selectedIndex];
  const handleName = selectedSticker && findHandleName(selectedSticker, touch, photoRect);
  const newPointers = state.pointers
    .filter(({ downAtMs }) => touch.timeMs - downAtMs <= PINCH_START_INTERVAL_MS)
    .slice(-2);
  if (handleName) {
    return anchorDrag(state, newPointers, newPointers.length === 1 ? handleName : null);
  }

  const touchedIndex = findStickerIndex(state.stickers, touch, photoRect);
  const straddledIndex = findStickerIndex(state.stickers, getCentroid(newPointers), photoRect);
  const selectedIndex = touchedIndex >= 0 ? touchedIndex : straddledIndex;
  const nextState = { ...state, selectedIndex, drag: null };
  return selectedIndex >= 0 ? anchorDrag(nextState, newPointers, null) : nextState;
}

function addPointer(state, touch, photoRect) {
  "worklet";
  const pointer = { id: touch.id, x: touch.x, y: touch.y, downAtMs: touch.timeMs };
  const nextState = { ...state, pointers: [...state.pointers, pointer] };
  if (!state.drag) return startDrag(nextState, touch, photoRect);

  const sticker = state.stickers[state.selectedIndex];
  const dragPointers = getDragPointers(state);
  const pinchRadius = getSelectionEdge(sticker, photoRect) / 2 + MAX_PINCH_DISTANCE;
  const isNearby = getDistance(touch, getStickerCenter(sticker, photoRect)) <= pinchRadius;
  if (isNearby && dragPointers.length === 1) {
    return anchorDrag(nextState, [dragPointers[0], pointer], null);
  }

  // A finger that only rests on one sticker gives way to a finger on another.
  const isOnSticker = findStickerIndex(state.stickers, touch, photoRect) >= 0;
  return isOnSticker && !state.drag.hasMoved ? startDrag(nextState, touch, photoRect) : nextState;
}

function movePointer(state, { id, x, y }, photoRect) {
  "worklet";
  const { drag, selectedIndex } = state;
  const pointers = state.pointers.map((pointer) =>
    pointer.id === id ? { ...pointer, x, y } : pointer,
  );
  if (!drag) return { ...state, pointers };

  const startPoints = drag.startPointers;
  const endPoints = getDragPointers({ drag, pointers });
  const threshold = drag.handleName === "remove" ? MAX_REMOVE_TAP_DISTANCE : DRAG_START_DISTANCE;
  const hasMoved =
    drag.hasMoved ||
    endPoints.some((point, index) => getDistance(startPoints[index], point) > threshold);
  if (!hasMoved) return { ...state, pointers };

  const applyDrag = drag.handleName === "resize" ? resizeSticker : transformSticker;
  const dragged = applyDrag(drag.startSticker, { startPoints, endPoints, photoRect });
  const stickers = state.stickers.map((sticker, index) =>
    index === selectedIndex ? dragged : sticker,
  );
  return { ...state, pointers, stickers, drag: { ...drag, hasMoved } };
}

function removePointer(state, touch) {
  "worklet";
  const { drag } = state;
  const nextState = { ...state, pointers: state.pointers.filter(({ id }) => id !== touch.id) };
  if (!drag?.startPointers.some(({ id }) => id === touch.id)) return { state: nextState };

  const dragPointers = getDragPointers(nextState);
  if (dragPointers.length > 0) return { state: anchorDrag(nextState, dragPointers, null) };
  if (drag.hasMoved) return { state: { ...nextState, drag: null }, outcome: "transformed" };
  if (drag.handleName === "remove" && touch.phase === "up") {
    return { state: { ...nextState, drag: null, selectedIndex: -1 }, outcome: "removed" };
  }
  return { state: { ...nextState, drag: null } };
}

/**
 * Returns the `state` after `touch`. If the touch ends a gesture that changes the recipe, `outcome`
 * says whether the selected sticker was "transformed" or "removed".
 */
export function applyStickerTouch(state, touch, photoRect) {
  "worklet";
  if (touch.phase === "down") return { state: addPointer(state, touch, photoRect) };
  if (!state.pointers.some(({ id }) => id === touch.id)) return { state };
  if (touch.phase === "move") return { state: movePointer(state, touch, photoRect) };
  return removePointer(state, touch);
}

/** Adopts the recipe's `stickers`. A removal shifts the indexes, so it clears the selection. */
export function syncStickers(state, stickers) {
  "worklet";
  if (stickers.length >= state.stickers.length) return { ...state, stickers };
  return { ...state, stickers, selectedIndex: -1, drag: null };
}
