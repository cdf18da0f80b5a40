// MP4 and QuickTime files are trees of boxes (ISO/IEC 14496-12). Each box starts with its size and
// a four-character type. A `source` is `{ size, readBytes(offset, length) }`, so that the video
// data itself is never loaded.

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const HANDLER_TYPE_OFFSET = 8;
const MATRIX_OFFSET_BY_TKHD_VERSION = [40, 52];
const MATRIX_LENGTH = 9;
const FIXED_POINT_ONE = 0x10000;

/** Reads `length` bytes at `offset` from the start of `range`, and throws rather than leave it. */
function readRange(source, range, offset, length) {
  const start = range.start + offset;
  if (start + length > range.end) {
    throw new Error(`videoContainer: ${length} bytes at ${start} exceed the end at ${range.end}`);
  }
  return source.readBytes(start, length);
}

function readType(source, range, offset) {
  return String.fromCharCode(...readRange(source, range, offset, 4));
}

function readView(source, range, offset, length) {
  const bytes = readRange(source, range, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

/** Returns the type and the content range of the box at the start of `range`. */
function readBox(source, range) {
  const availableBytes = range.end - range.start;
  let size = readView(source, range, 0, 4).getUint32(0);
  let headerBytes = HEADER_BYTES;

  if (size === 0) {
    size = availableBytes;
  } else if (size === 1) {
    const largeSize = readView(source, range, HEADER_BYTES, 8);
    size = largeSize.getUint32(0) * 2 ** 32 + largeSize.getUint32(4);
    headerBytes = LARGE_HEADER_BYTES;
  }

  if (size < headerBytes || size > availableBytes) {
    throw new Error(`videoContainer: the box at ${range.start} has the invalid size ${size}`);
  }
  return {
    type: readType(source, range, 4),
    start: range.start + headerBytes,
    end: range.start + size,
  };
}

function findBox(source, parent, type, isMatch = () => true) {
  let start = parent.start;
  while (start < parent.end) {
    const box = readBox(source, { start, end: parent.end });
    if (box.type === type && isMatch(box)) return box;
    start = box.end;
  }
  throw new Error(`videoContainer: no matching ${type} box after offset ${parent.start}`);
}

function isVideoTrack(source, track) {
  const handler = findBox(source, findBox(source, track, "mdia"), "hdlr");
  return readType(source, handler, HANDLER_TYPE_OFFSET) === "vide";
}

function readVideoTrackHeader(source) {
  const movie = findBox(source, { start: 0, end: source.size }, "moov");
  const track = findBox(source, movie, "trak", (box) => isVideoTrack(source, box));
  const header = findBox(source, track, "tkhd");

  const [version] = readRange(source, header, 0, 1);
  const matrixOffset = MATRIX_OFFSET_BY_TKHD_VERSION[version];
  if (!matrixOffset) throw new Error(`videoContainer: unsupported tkhd version ${version}`);

  // The matrix is followed by the frame's width and height.
  const view = readView(source, header, matrixOffset, (MATRIX_LENGTH + 2) * 4);
  const getValue = (index) => view.getInt32(index * 4);
  return {
    offset: header.start + matrixOffset,
    matrix: Array.from({ length: MATRIX_LENGTH }, (_, index) => getValue(index)),
    widthPx: getValue(MATRIX_LENGTH) / FIXED_POINT_ONE,
    heightPx: getValue(MATRIX_LENGTH + 1) / FIXED_POINT_ONE,
  };
}

/** A matrix `[a, b, u, c, d, v, x, y, w]` displays the point (p, q) at (ap + cq + x, bp + dq + y). */
function isUnscaledRightAngle([a, b, , c, d]) {
  const isUnit = (value) => Math.abs(value) === FIXED_POINT_ONE;
  const keepsAxes = isUnit(a) && isUnit(d) && b === 0 && c === 0;
  const swapsAxes = isUnit(b) && isUnit(c) && a === 0 && d === 0;
  return keepsAxes || swapsAxes;
}

function rotateMatrix({ matrix, widthPx, heightPx }, degrees) {
  let [a, b, , c, d] = matrix;
  const [, , u, , , v, , , w] = matrix;
  for (let rotatedDegrees = 0; rotatedDegrees < degrees; rotatedDegrees += 90) {
    [a, b, c, d] = [-b, a, -d, c];
  }

  // Apple's frameworks expect the translation to return the rotated frame to the origin.
  const x = -Math.min(0, a * widthPx, c * heightPx);
  const y = -Math.min(0, b * widthPx, d * heightPx);
  return [a, b, u, c, d, v, x, y, w];
}

function encodeMatrix(matrix) {
  const view = new DataView(new ArrayBuffer(MATRIX_LENGTH * 4));
  matrix.forEach((value, index) => view.setInt32(index * 4, value));
  return new Uint8Array(view.buffer);
}

/**
 * Returns the 36 `bytes` that, written at `offset`, turn the displayed video clockwise by `degrees`
 * (0, 90, 180 or 270) without re-encoding it. Mirroring is kept. Throws for a container that it
 * cannot parse.
 */
export function createRotationPatch(source, degrees) {
  const header = readVideoTrackHeader(source);
  if (!isUnscaledRightAngle(header.matrix)) {
    throw new Error(`videoContainer: unsupported tkhd matrix [${header.matrix}]`);
  }
  return { offset: header.offset, bytes: encodeMatrix(rotateMatrix(header, degrees)) };
}
