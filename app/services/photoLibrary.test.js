import { Asset } from "expo-media-library";
import { photoLibrary } from "./photoLibrary";

jest.mock("expo-media-library", () => ({ Asset: { create: jest.fn() } }));

test("photoLibrary.saveFile creates an asset without an album", async () => {
  await photoLibrary.saveFile("file:///media/1.jpg");

  expect(Asset.create).toHaveBeenLastCalledWith("file:///media/1.jpg");
});

test("photoLibrary.saveFile rejects when the library does", async () => {
  Asset.create.mockRejectedValueOnce(new Error("Disk full"));

  await expect(photoLibrary.saveFile("file:///media/1.jpg")).rejects.toThrow("Disk full");
});
