/** Returns `touch(id, x, y, timeMs)`, which builds one input of the Editor's gesture functions. */
function createTouchBuilder(phase) {
  return (id, x = 0, y = 0, timeMs = 0) => ({ phase, id, x, y, timeMs });
}

export const touchDown = createTouchBuilder("down");
export const touchMove = createTouchBuilder("move");
export const touchUp = createTouchBuilder("up");
export const touchCancel = createTouchBuilder("cancel");
