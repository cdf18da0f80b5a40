export function encodeIntegers(...values) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeInt32BE(value, index * 4));
  return bytes;
}

/** Encodes a tkhd matrix, whose last entry is 2.30 fixed point and whose others are 16.16. */
function encodeMatrix({ a = 0, b = 0, c = 0, d = 0, x = 0, y = 0 }) {
  return encodeIntegers(...[a, b, 0, c, d, 0, x, y].map((value) => value * 2 ** 16), 2 ** 30);
}

export function createBox(type, ...contents) {
  const content = Buffer.concat(contents);
  return Buffer.concat([encodeIntegers(content.length + 8), Buffer.from(type), content]);
}

/** Returns a trak box with 1280×720 frames. */
export function createTrack({ handlerType = "vide", version = 0, matrix = { a: 1, d: 1 } } = {}) {
  const fieldsBeforeMatrix = Buffer.alloc(version === 0 ? 40 : 52);
  fieldsBeforeMatrix[0] = version;
  const frameSize = encodeIntegers(1280 * 2 ** 16, 720 * 2 ** 16);
  return createBox(
    "trak",
    createBox("tkhd", fieldsBeforeMatrix, encodeMatrix(matrix), frameSize),
    createBox("mdia", createBox("hdlr", Buffer.alloc(8), Buffer.from(handlerType))),
  );
}

/** Returns a minimal MP4 file with an audio track followed by a video track. */
export function createMp4(videoTrackOptions) {
  return Buffer.concat([
    createBox("ftyp", Buffer.from("isom")),
    createBox("mdat", Buffer.alloc(32, 0xab)),
    createBox("moov", createTrack({ handlerType: "soun" }), createTrack(videoTrackOptions)),
  ]);
}
