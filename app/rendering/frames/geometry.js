// Layout functions for frames. A "window" is the clockwise path around the visible photo.

/** Returns a repeatable pseudo-random value from `min` to `max` for the integer `seed`. */
export function getNoise(seed, min, max) {
  const value = Math.sin(seed * 12.9898 + 1) * 43758.5453;
  return min + (value - Math.floor(value)) * (max - min);
}

/** Returns `values[index]`, wrapping around at the end. */
export function getCyclicValue(values, index) {
  return values[index % values.length];
}

/** Returns evenly spaced values from `start` to `end` inclusive, about `spacing` apart. */
export function listSteps(start, end, spacing) {
  const intervalCount = Math.max(1, Math.round(Math.abs(end - start) / spacing));
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => start + ((end - start) * index) / intervalCount,
  );
}

/**
 * Returns points about `spacing` apart, clockwise around the rectangle `inset` from the edges.
 * Each point's `rotationDeg` turns an upright motif towards the photo.
 */
export function listEdgePoints({ width, height }, { inset, spacing }) {
  const right = width - inset;
  const bottom = height - inset;
  const listEdgeSteps = (start, end) => listSteps(start, end, spacing).slice(0, -1);
  return [
    ...listEdgeSteps(inset, right).map((x) => ({ x, y: inset, rotationDeg: 180 })),
    ...listEdgeSteps(inset, bottom).map((y) => ({ x: right, y, rotationDeg: 270 })),
    ...listEdgeSteps(right, inset).map((x) => ({ x, y: bottom, rotationDeg: 0 })),
    ...listEdgeSteps(bottom, inset).map((y) => ({ x: inset, y, rotationDeg: 90 })),
  ];
}

/** Like `listEdgePoints`, but each point is displaced by up to `jitter` and has any rotation. */
export function listScatteredPoints(size, { inset, spacing, jitter }) {
  return listEdgePoints(size, { inset, spacing }).map(({ x, y }, index) => ({
    x: x + getNoise(3 * index, -jitter, jitter),
    y: y + getNoise(3 * index + 1, -jitter, jitter),
    rotationDeg: getNoise(3 * index + 2, 0, 360),
  }));
}

/** Returns `count` copies of `shape`, rotated evenly around the origin. */
export function repeatRadially(shape, count) {
  return Array.from({ length: count }, (_, index) => ({
    ...shape,
    rotationDeg: (360 * index) / count,
  }));
}

export function createVerticalGradient(colors, startY, endY) {
  return { colors, start: { x: 0, y: startY }, end: { x: 0, y: endY } };
}

export function createEllipsePath(x, y, radiusX, radiusY = radiusX) {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

export function createRectPath({ x, y, width, height, radius = 0 }) {
  const right = x + width;
  const bottom = y + height;
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${right - radius}${arc} ${right} ${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${x + radius}${arc} ${x} ${bottom - radius}`,
    `V${y + radius}${arc} ${x + radius} ${y}Z`,
  ].join("");
}

export function createRoundedWindow({ width, height }, { inset, radius }) {
  return createRectPath({
    x: inset,
    y: inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
    radius,
  });
}

/** Returns a smooth window whose edge undulates about `inset`. */
export function createWavyWindow(size, { inset, spacing, amplitude }) {
  const points = listEdgePoints(size, { inset, spacing }).map(({ x, y, rotationDeg }, index) => {
    const offset = amplitude * getCyclicValue([1, -1], index) * getNoise(index, 0.6, 1.4);
    const angle = (rotationDeg * Math.PI) / 180;
    return { x: x + offset * Math.sin(angle), y: y - offset * Math.cos(angle) };
  });
  const midpoints = points.map((point, index) => {
    const nextPoint = getCyclicValue(points, index + 1);
    return `${(point.x + nextPoint.x) / 2} ${(point.y + nextPoint.y) / 2}`;
  });
  const curves = points.map(({ x, y }, index) => `Q${x} ${y} ${midpoints[index]}`);
  return `M${midpoints.at(-1)}${curves.join("")}Z`;
}

/** Returns the area outside `windowPath`. The outer edge runs anticlockwise, to leave a hole. */
export function createBorderPath({ width, height }, windowPath) {
  return `M-1 -1V${height + 1}H${width + 1}V-1Z${windowPath}`;
}

/** Returns the area between the line `baseY` and a wave about `y`, across the frame's width. */
export function createWavePath({ width }, { y, baseY, amplitude, spacing }) {
  const [, firstX, ...otherXs] = listSteps(0, width, spacing);
  const curves = otherXs.map((x) => `T${x} ${y}`).join("");
  return `M0 ${baseY}V${y}Q${firstX / 2} ${y - 2 * amplitude} ${firstX} ${y}${curves}V${baseY}Z`;
}
