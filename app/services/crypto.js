import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from "expo-crypto";

export const crypto = {
  createId: () => randomUUID(),

  /** Both bounds are inclusive. The modulo bias is negligible for ranges far below 2^32. */
  getRandomInteger(min, max) {
    const [randomValue] = getRandomValues(new Uint32Array(1));
    return min + (randomValue % (max - min + 1));
  },

  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
