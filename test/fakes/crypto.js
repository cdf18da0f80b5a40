import { createHash } from "node:crypto";

// Shared by all instances, so that ids stay unique across simulated restarts.
let sequenceNumber = 0;

function computeSha256(text) {
  return createHash("sha256").update(text).digest("hex");
}

function createPseudorandomHex() {
  sequenceNumber += 1;
  return computeSha256(String(sequenceNumber));
}

/** Ids and integers are uniformly distributed, and the same on every run. */
export function createFakeCrypto() {
  return {
    createId: jest.fn(() =>
      createPseudorandomHex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5"),
    ),
    getRandomInteger: jest.fn(
      (min, max) => min + (parseInt(createPseudorandomHex().slice(0, 8), 16) % (max - min + 1)),
    ),
    hashText: jest.fn(async (text) => computeSha256(text)),
  };
}
