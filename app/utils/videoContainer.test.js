import * as fc from "fast-check";
import { createBox, createMp4, createTrack, encodeIntegers } from "../../test/fakes/native/mp4";
import { createRotationPatch } from "./videoContainer";

const CLOCKWISE_90 = { b: 1, c: -1, x: 720 };
const MATRIX_BYTES = 36;

function createSource(file) {
  return {
    size: file.length,
    readBytes: jest.fn((offset, length) => {
      if (offset < 0 || offset + length > file.length) throw new RangeError("Read past the file");
      return file.subarray(offset, offset + length);
    }),
  };
}

function rotateFile(file, degrees) {
  const { offset, bytes } = createRotationPatch(createSource(file), degrees);
  const rotatedFile = Buffer.from(file);
  rotatedFile.set(bytes, offset);
  return rotatedFile;
}

describe("createRotationPatch", () => {
  test.each([
    [90, CLOCKWISE_90],
    [180, { a: -1, d: -1, x: 1280, y: 720 }],
    [270, { b: -1, c: 1, y: 1280 }],
  ])("changes only the video track's matrix for %i degrees", (degrees, matrix) => {
    expect(rotateFile(createMp4(), degrees)).toEqual(createMp4({ matrix }));
  });

  test("adds to an existing rotation", () => {
    expect(rotateFile(createMp4({ matrix: CLOCKWISE_90 }), 270)).toEqual(createMp4());
  });

  test("keeps mirroring", () => {
    const mirroredFile = createMp4({ matrix: { b: 1, c: 1 } });

    expect(rotateFile(mirroredFile, 90)).toEqual(createMp4({ matrix: { a: -1, d: 1, x: 1280 } }));
  });

  test("reads a version 1 track header", () => {
    expect(rotateFile(createMp4({ version: 1 }), 90)).toEqual(
      createMp4({ version: 1, matrix: CLOCKWISE_90 }),
    );
  });

  test("skips a box with a 64-bit size", () => {
    const largeBox = [encodeIntegers(1), Buffer.from("mdat"), encodeIntegers(0, 20, -1)];
    const createFile = (options) => Buffer.concat([...largeBox, createMp4(options)]);

    expect(rotateFile(createFile(), 90)).toEqual(createFile({ matrix: CLOCKWISE_90 }));
  });

  test("reads a box of size 0 as extending to the end of the file", () => {
    const createFile = (options) =>
      Buffer.concat([encodeIntegers(0), Buffer.from("moov"), createTrack(options)]);

    expect(rotateFile(createFile(), 90)).toEqual(createFile({ matrix: CLOCKWISE_90 }));
  });

  test("reads under 200 bytes of a 10 MB file", () => {
    const source = createSource(Buffer.concat([createBox("mdat", Buffer.alloc(1e7)), createMp4()]));

    createRotationPatch(source, 90);

    const byteCount = source.readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0);
    expect(byteCount).toBeLessThan(200);
  });

  test.each([
    ["no video track", createBox("moov", createTrack({ handlerType: "soun" })), "no matching trak"],
    ["an unknown tkhd version", createMp4({ version: 2 }), "unsupported tkhd version 2"],
    ["a scaling matrix", createMp4({ matrix: { a: 2, d: 2 } }), "unsupported tkhd matrix"],
    ["a box smaller than its header", encodeIntegers(4, 0), "invalid size 4"],
  ])("throws for %s", (_description, file, message) => {
    expect(() => rotateFile(file, 90)).toThrow(message);
  });
});

describe("createRotationPatch on damaged input", () => {
  const validFile = createMp4();
  const matrixOffset = validFile.lastIndexOf("tkhd") + "tkhd".length + 40;

  const corruptedFiles = fc
    .array(fc.tuple(fc.nat(validFile.length - 1), fc.nat(255)), { minLength: 1, maxLength: 6 })
    .map((changes) => {
      const file = Buffer.from(validFile);
      changes.forEach(([index, value]) => file.writeUInt8(value, index));
      return file;
    });

  const { box: randomBoxTrees } = fc.letrec((tie) => ({
    box: fc.oneof(
      { maxDepth: 5 },
      fc.uint8Array({ maxLength: 100 }).map((bytes) => Buffer.from(bytes)),
      fc.nat(20).map((size) => Buffer.concat([encodeIntegers(size), Buffer.from("moov")])),
      fc
        .tuple(
          fc.constantFrom("moov", "trak", "tkhd", "mdia", "hdlr", "free"),
          fc.array(tie("box"), { maxLength: 3 }),
        )
        .map(([type, children]) => createBox(type, ...children)),
    ),
  }));

  /** Returns null for a parse error, and rethrows any other error, such as a read past the file. */
  function tryCreatePatch(source) {
    try {
      return createRotationPatch(source, 90);
    } catch (error) {
      if (error.message.startsWith("videoContainer:")) return null;
      throw error;
    }
  }

  test("returns no patch for a truncated file", () => {
    for (let length = 0; length < validFile.length; length += 1) {
      expect(tryCreatePatch(createSource(validFile.subarray(0, length)))).toBeNull();
    }
  });

  test("patches nothing but the video matrix of a corrupted file", () => {
    fc.assert(
      fc.property(corruptedFiles, (file) => {
        const patch = tryCreatePatch(createSource(file));
        fc.pre(patch !== null);

        expect([patch.offset, patch.bytes.length]).toEqual([matrixOffset, MATRIX_BYTES]);
      }),
      { numRuns: 500 },
    );
  });

  test("terminates within one read for each byte of the file", () => {
    fc.assert(
      fc.property(fc.oneof(corruptedFiles, randomBoxTrees), (file) => {
        const source = createSource(file);

        tryCreatePatch(source);

        expect(source.readBytes.mock.calls.length).toBeLessThanOrEqual(file.length);
      }),
      { numRuns: 1000 },
    );
  });
});
