import { getDistance } from "./points";

// Each finger has its own stroke, so no finger can stop or join the stroke of another.

const STROKE_START_DISTANCE = 8;
// A resting thumb rolls and drifts, so it must travel farther before it draws.
const RESTING_STROKE_START_DISTANCE = 28;
const MAX_DOT_DURATION_MS = 1000;
const MIN_POINT_SPACING = 2;

/** `pendingStrokes` are the last of the `finishedCount` strokes, which the recipe does not show yet. */
export const INITIAL_BRUSH_STATE = { pointers: [], pendingStrokes: [], finishedCount: 0 };

function appendPoint(stroke, { x, y }, { photoRect, maxPointCount }) {
  "worklet";
  if (stroke.points.length >= maxPointCount * 2) return stroke;
  return { ...stroke, points: [...stroke.points, x / photoRect.width, y / photoRect.height] };
}

function isOnPhoto({ x, y }, photoRect) {
  "worklet";
  return x >= 0 && x <= photoRect.width && y >= 0 && y <= photoRect.height;
}

function isResting(pointer, timeMs) {
  "worklet";
  return pointer.wasDownDuringStroke || timeMs - pointer.downAtMs > MAX_DOT_DURATION_MS;
}

function getMinMoveDistance(pointer, timeMs) {
  "worklet";
  if (pointer.isDrawing) return MIN_POINT_SPACING;
  return isResting(pointer, timeMs) ? RESTING_STROKE_START_DISTANCE : STROKE_START_DISTANCE;
}

function addPointer(state, touch, options) {
  "worklet";
  const pointer = {
    id: touch.id,
    downAtMs: touch.timeMs,
    lastPoint: touch,
    stroke: appendPoint({ ...options.brush, points: [] }, touch, options),
    isDrawing: false,
    hasTouchedPhoto: isOnPhoto(touch, options.photoRect),
    wasDownDuringStroke: state.pointers.some((other) => other.isDrawing),
  };
  return { ...state, pointers: [...state.pointers, pointer] };
}

function movePointer(state, pointer, touch, options) {
  "worklet";
  if (getDistance(pointer.lastPoint, touch) < getMinMoveDistance(pointer, touch.timeMs)) {
    return state;
  }

  const movedPointer = {
    ...pointer,
    lastPoint: touch,
    stroke: appendPoint(pointer.stroke, touch, options),
    isDrawing: true,
    hasTouchedPhoto: pointer.hasTouchedPhoto || isOnPhoto(touch, options.photoRect),
  };
  const pointers = state.pointers.map((other) =>
    other === pointer ? movedPointer : { ...other, wasDownDuringStroke: true },
  );
  return { ...state, pointers };
}

function removePointer(state, pointer, touch) {
  "worklet";
  const pointers = state.pointers.filter((other) => other !== pointer);
  const isTap = touch.phase === "up" && !isResting(pointer, touch.timeMs);
  const hasStroke = pointer.hasTouchedPhoto && (pointer.isDrawing || isTap);
  if (!hasStroke) return { state: { ...state, pointers } };

  return {
    state: {
      pointers,
      pendingStrokes: [...state.pendingStrokes, pointer.stroke],
      finishedCount: state.finishedCount + 1,
    },
    finishedStroke: pointer.stroke,
  };
}

/**
 * Returns the `state` after `touch`, and the `finishedStroke` if the touch ends one. `options` is
 * `{ brush: { color, width }, photoRect, maxPointCount }`.
 */
export function applyBrushTouch(state, touch, options) {
  "worklet";
  if (touch.phase === "down") return { state: addPointer(state, touch, options) };

  const pointer = state.pointers.find(({ id }) => id === touch.id);
  if (!pointer) return { state };
  if (touch.phase === "move") return { state: movePointer(state, pointer, touch, options) };
  return removePointer(state, pointer, touch);
}

/** Returns the strokes to draw above the recipe's own. */
export function listLiveStrokes({ pointers, pendingStrokes }) {
  "worklet";
  const drawingPointers = pointers.filter((pointer) => pointer.isDrawing);
  return [...pendingStrokes, ...drawingPointers.map((pointer) => pointer.stroke)];
}

/** Drops those pending strokes that are among the first `committedCount` finished ones. */
export function dropCommittedStrokes(state, committedCount) {
  "worklet";
  const droppedCount = state.finishedCount - state.pendingStrokes.length;
  return { ...state, pendingStrokes: state.pendingStrokes.slice(committedCount - droppedCount) };
}
