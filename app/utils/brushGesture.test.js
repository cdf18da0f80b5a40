import { touchCancel, touchDown, touchMove, touchUp } from "../../test/support/touches";
import {
  applyBrushTouch,
  dropCommittedStrokes,
  INITIAL_BRUSH_STATE,
  listLiveStrokes,
} from "./brushGesture";

const brush = { color: "#FF0000", width: 0.03 };
const photoRect = { x: 16, y: 12, width: 200, height: 400 };

const LINE_START = [touchDown(0, 20, 40), touchMove(0, 100, 200)];
const LINE_END = [touchMove(0, 180, 200), touchUp(0)];
const LINE = [...LINE_START, ...LINE_END];
const LINE_STROKE = { ...brush, points: [0.1, 0.1, 0.5, 0.5, 0.9, 0.5] };
const DOT = [touchDown(0, 100, 100), touchUp(0)];
const DOT_STROKE = { ...brush, points: [0.5, 0.25] };

function applyTouches(touches, maxPointCount = 100) {
  let state = INITIAL_BRUSH_STATE;
  const strokes = [];
  for (const touch of touches) {
    const result = applyBrushTouch(state, touch, { brush, photoRect, maxPointCount });
    state = result.state;
    if (result.finishedStroke) strokes.push(result.finishedStroke);
  }
  return { state, strokes };
}

describe("one finger", () => {
  test("a drag is one stroke, in fractions of the photo", () => {
    expect(applyTouches(LINE).strokes).toEqual([LINE_STROKE]);
  });

  test("a tap is a dot", () => {
    expect(applyTouches(DOT).strokes).toEqual([DOT_STROKE]);
  });

  test("a finger that waits before it moves draws from its first position", () => {
    const touches = [touchDown(0, 20, 40), touchMove(0, 100, 200, 5000), ...LINE_END];
    expect(applyTouches(touches).strokes).toEqual([LINE_STROKE]);
  });

  test("jitter adds no points", () => {
    const touches = [...LINE_START, touchMove(0, 101, 200), ...LINE_END];
    expect(applyTouches(touches).strokes).toEqual([LINE_STROKE]);
  });

  test("a cancelled stroke is kept", () => {
    expect(applyTouches([...LINE_START, touchCancel(0)]).strokes).toHaveLength(1);
  });

  test("a stroke may start beside the photo", () => {
    const { strokes } = applyTouches([touchDown(0, -10, 200), ...LINE_END]);
    expect(strokes[0].points).toEqual([-0.05, 0.5, 0.9, 0.5]);
  });

  test("a stroke that never reaches the photo is dropped", () => {
    const touches = [touchDown(0, -10, 0), touchMove(0, -10, 200), touchUp(0)];
    expect(applyTouches(touches).strokes).toEqual([]);
  });

  test("a stroke stops growing at maxPointCount", () => {
    expect(applyTouches(LINE, 2).strokes[0].points).toEqual([0.1, 0.1, 0.5, 0.5]);
  });
});

describe("a resting finger", () => {
  const restOnPhoto = touchDown(1, 190, 390);
  const restOffPhoto = touchDown(1, 210, 390);
  const drift = touchMove(1, 198, 378);

  test.each([
    ["on the photo, before the stroke", [restOnPhoto, ...LINE_START, drift, ...LINE_END]],
    ["off the photo, before the stroke", [restOffPhoto, ...LINE_START, drift, ...LINE_END]],
    ["on the photo, during the stroke", [...LINE_START, restOnPhoto, ...LINE_END, drift]],
    ["off the photo, during the stroke", [...LINE_START, restOffPhoto, ...LINE_END, drift]],
    ["that slides as it lands", [...LINE_START, restOnPhoto, drift, ...LINE_END]],
    ["that lifts during the stroke", [restOnPhoto, ...LINE_START, touchUp(1), ...LINE_END]],
  ])("%s neither stops the stroke nor draws", (_, touches) => {
    expect(applyTouches([...touches, touchUp(1)]).strokes).toEqual([LINE_STROKE]);
  });

  test("leaves no dot", () => {
    expect(applyTouches([restOnPhoto, touchUp(1, 190, 390, 3000)]).strokes).toEqual([]);
  });
});

test("two moving fingers draw separate strokes", () => {
  const secondLine = [touchDown(1, 0, 400), touchMove(1, 200, 400), touchUp(1)];
  expect(applyTouches([...LINE_START, ...secondLine, ...LINE_END]).strokes).toEqual([
    { ...brush, points: [0, 1, 1, 1] },
    LINE_STROKE,
  ]);
});

describe("listLiveStrokes", () => {
  test("includes the stroke in progress, but not a resting finger", () => {
    const { state } = applyTouches([touchDown(1, 190, 390), ...LINE_START]);
    expect(listLiveStrokes(state)).toEqual([{ ...brush, points: [0.1, 0.1, 0.5, 0.5] }]);
  });

  test("includes each finished stroke until it is committed", () => {
    const { state } = applyTouches([...LINE, ...DOT]);
    const afterFirstCommit = dropCommittedStrokes(state, 1);

    expect(listLiveStrokes(state)).toEqual([LINE_STROKE, DOT_STROKE]);
    expect(listLiveStrokes(afterFirstCommit)).toEqual([DOT_STROKE]);
    expect(listLiveStrokes(dropCommittedStrokes(afterFirstCommit, 2))).toEqual([]);
  });
});
