/** Returns a UUID that depends only on `index`. Its first digits spread over all shards. */
export function createSeedId(index) {
  const hash = Math.imul(index + 1, 0x9e3779b1) >>> 0;
  return `${hash.toString(16).padStart(8, "0")}-0000-4000-8000-${String(index).padStart(12, "0")}`;
}
