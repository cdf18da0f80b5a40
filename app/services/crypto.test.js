import { digestStringAsync, getRandomValues } from "expo-crypto";
import { crypto } from "./crypto";

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digestStringAsync: jest.fn(async () => "digest"),
  getRandomValues: jest.fn(),
  randomUUID: () => "uuid",
}));

test("crypto.createId returns a random UUID", () => {
  expect(crypto.createId()).toBe("uuid");
});

test.each([
  [0, 3],
  [9, 12],
  [2 ** 32 - 1, 8],
])("crypto.getRandomInteger(3, 12) maps the random value %i to %i", (randomValue, expected) => {
  getRandomValues.mockImplementation((array) => array.fill(randomValue));

  expect(crypto.getRandomInteger(3, 12)).toBe(expected);
});

test("crypto.hashText uses SHA-256", async () => {
  expect(await crypto.hashText("text")).toBe("digest");
  expect(digestStringAsync).toHaveBeenCalledWith("SHA-256", "text");
});
