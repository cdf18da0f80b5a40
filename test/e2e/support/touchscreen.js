const touchscreensByPage = new WeakMap();

async function createTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  const pointsById = new Map();
  let nextId = 0;

  const dispatchEvent = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });

  async function startTouches(startPoints) {
    const ids = startPoints.map(() => nextId++);

    function setPoints(type, points) {
      points.forEach(({ x, y }, index) => pointsById.set(ids[index], { id: ids[index], x, y }));
      return dispatchEvent(type, [...pointsById.values()]);
    }

    // A touchEnd lists the points that end; the other types list every active point.
    function release() {
      const endedPoints = ids.map((id) => pointsById.get(id));
      ids.forEach((id) => pointsById.delete(id));
      return dispatchEvent("touchEnd", endedPoints);
    }

    await setPoints("touchStart", startPoints);
    return { moveTo: (points) => setPoints("touchMove", points), release };
  }

  return { startTouches };
}

/**
 * Starts one touch at each of `points`, beside any that are already active.
 * Resolves with `{ moveTo(points), release() }`.
 */
export async function startTouches(page, points) {
  if (!touchscreensByPage.has(page)) touchscreensByPage.set(page, await createTouchscreen(page));
  return touchscreensByPage.get(page).startTouches(points);
}
