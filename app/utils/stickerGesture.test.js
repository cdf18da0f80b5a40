import { touchCancel, touchDown, touchMove, touchUp } from "../../test/support/touches";
import { applyStickerTouch, createStickerGestureState, syncStickers } from "./stickerGesture";

const PHOTO_RECT = { x: 16, y: 12, width: 400, height: 500 };
// Centre (200, 250) and edge 92, so the handles are at (150, 200) and (250, 300).
const CROWN = { stickerId: "crown", x: 0.5, y: 0.5, scale: 0.23, rotation: 0 };
// Centre (40, 450).
const RIBBON = { ...CROWN, stickerId: "ribbon", x: 0.1, y: 0.9 };
const SELECT_CROWN = [touchDown(0, 200, 250), touchUp(0)];

function applyTouches(touches, stickers = [CROWN, RIBBON]) {
  let state = createStickerGestureState(stickers);
  const outcomes = [];
  for (const touch of touches) {
    const result = applyStickerTouch(state, touch, PHOTO_RECT);
    state = result.state;
    if (result.outcome) outcomes.push(result.outcome);
  }
  return { state, outcomes, crown: state.stickers[0] };
}

describe("one finger", () => {
  test("a tap selects a sticker without changing it", () => {
    const { state, outcomes } = applyTouches([
      touchDown(0, 40, 450),
      touchMove(0, 42, 451),
      touchUp(0),
    ]);
    expect(state).toMatchObject({ selectedIndex: 1, stickers: [CROWN, RIBBON] });
    expect(outcomes).toEqual([]);
  });

  test("a tap beside every sticker clears the selection", () => {
    expect(applyTouches([...SELECT_CROWN, touchDown(0, 350, 50)]).state.selectedIndex).toBe(-1);
  });

  test.each([
    ["lifts", touchUp(0)],
    ["is cancelled", touchCancel(0)],
  ])("a drag is kept when the finger %s", (_, lastTouch) => {
    const { crown, outcomes } = applyTouches([
      touchDown(0, 210, 260),
      touchMove(0, 310, 135),
      lastTouch,
    ]);
    expect(crown).toEqual({ ...CROWN, x: 0.75, y: 0.25 });
    expect(outcomes).toEqual(["transformed"]);
  });

  test("the resize handle scales and rotates around the centre", () => {
    const touches = [...SELECT_CROWN, touchDown(0, 250, 300), touchMove(0, 100, 350)];
    expect(applyTouches(touches).crown).toEqual({
      ...CROWN,
      scale: expect.closeTo(2 * CROWN.scale),
      rotation: expect.closeTo(Math.PI / 2),
    });
  });

  test("a sliding tap on the remove handle removes the sticker", () => {
    const touches = [...SELECT_CROWN, touchDown(0, 135, 185), touchMove(0, 145, 190), touchUp(0)];
    expect(applyTouches(touches).outcomes).toEqual(["removed"]);
  });

  test("a drag from the remove handle moves the sticker", () => {
    const touches = [...SELECT_CROWN, touchDown(0, 150, 200), touchMove(0, 250, 200), touchUp(0)];
    expect(applyTouches(touches)).toMatchObject({ crown: { x: 0.75 }, outcomes: ["transformed"] });
  });

  test("a cancelled touch on the remove handle removes nothing", () => {
    const touches = [...SELECT_CROWN, touchDown(0, 150, 200), touchCancel(0)];
    expect(applyTouches(touches).outcomes).toEqual([]);
  });

  test("an unselected sticker has no handles", () => {
    expect(applyTouches([touchDown(0, 152, 202), touchUp(0)]).outcomes).toEqual([]);
  });

  test("a sticker can be dragged out of the corner where its resize handle overlaps it", () => {
    const dragToCorner = [touchDown(0, 200, 250), touchMove(0, 900, 900), touchUp(0)];
    const { crown } = applyTouches([
      ...dragToCorner,
      touchDown(0, 378, 478),
      touchMove(0, 206, 256),
    ]);
    expect(crown).toEqual({ ...CROWN, x: expect.closeTo(0.5), y: expect.closeTo(0.5) });
  });
});

describe("two fingers", () => {
  const PINCH = [
    touchDown(0, 180, 250),
    touchDown(1, 220, 250),
    touchMove(0, 300, 210),
    touchMove(1, 300, 290),
  ];
  const PINCHED_CROWN = {
    ...CROWN,
    x: 0.75,
    scale: expect.closeTo(2 * CROWN.scale),
    rotation: expect.closeTo(Math.PI / 2),
  };

  test("drag, scale and rotate together, as one change", () => {
    const { crown, outcomes } = applyTouches([...PINCH, touchUp(0), touchUp(1)]);
    expect(crown).toEqual(PINCHED_CROWN);
    expect(outcomes).toEqual(["transformed"]);
  });

  test("the remaining finger drags on without a jump", () => {
    const { crown } = applyTouches([...PINCH, touchUp(0), touchMove(1, 200, 290)]);
    expect(crown).toEqual({ ...PINCHED_CROWN, x: 0.5 });
  });

  test("fingers that straddle a sticker pinch it", () => {
    const touches = [touchDown(0, 130, 250), touchDown(1, 270, 250, 50), touchMove(1, 410, 250)];
    expect(applyTouches(touches).crown.scale).toBeCloseTo(2 * CROWN.scale);
  });
});

describe("a resting finger does not affect a drag", () => {
  test.each([
    ["beside the sticker, before the drag", [touchDown(1, 300, 250), touchDown(0, 200, 250, 900)]],
    ["on another sticker, before the drag", [touchDown(1, 40, 450), touchDown(0, 200, 250, 900)]],
    ["at the edge, during the drag", [touchDown(0, 200, 250), touchDown(1, 395, 20, 900)]],
  ])("%s", (_, startTouches) => {
    const { state, outcomes } = applyTouches([...startTouches, touchMove(0, 100, 250), touchUp(0)]);
    expect(state.stickers).toEqual([{ ...CROWN, x: 0.25 }, RIBBON]);
    expect(outcomes).toEqual(["transformed"]);
  });
});

describe("syncStickers", () => {
  const { state } = applyTouches(SELECT_CROWN);

  test("keeps the selection when a sticker changes", () => {
    expect(syncStickers(state, [{ ...CROWN, x: 0.2 }, RIBBON]).selectedIndex).toBe(0);
  });

  test("clears the selection when a sticker is removed", () => {
    expect(syncStickers(state, [RIBBON]).selectedIndex).toBe(-1);
  });
});
