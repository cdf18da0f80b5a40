import { File, Paths } from "expo-file-system";
import { deleteAsync } from "expo-file-system/legacy";
import { createMp4 } from "../../../test/fakes/native/mp4";
import { createRotatedCopy } from "../images";
import { rotatePhoto, rotateVideo } from "./rotateCapture";

jest.mock("expo-image", () => ({}));
jest.mock("../images", () => ({ createRotatedCopy: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe("rotatePhoto", () => {
  const photo = { uri: "file:///cache/Camera/1.jpg", extension: "jpg" };
  const rotatedPhoto = { uri: "file:///cache/ImageManipulator/2.jpg", extension: "jpg" };

  test("does not re-encode for 0 degrees", async () => {
    expect(await rotatePhoto(photo, 0)).toBe(photo);
    expect(createRotatedCopy).not.toHaveBeenCalled();
  });

  test("replaces the photo with a rotated copy", async () => {
    createRotatedCopy.mockResolvedValue(rotatedPhoto);

    expect(await rotatePhoto(photo, 270)).toBe(rotatedPhoto);
    expect(createRotatedCopy).toHaveBeenCalledWith(photo.uri, 270);
    expect(deleteAsync).toHaveBeenCalledWith(photo.uri, { idempotent: true });
  });

  test("keeps the photo when the rotation fails", async () => {
    createRotatedCopy.mockRejectedValue(new Error("Out of memory"));

    expect(await rotatePhoto(photo, 90)).toBe(photo);
    expect(deleteAsync).not.toHaveBeenCalled();
  });
});

describe("rotateVideo", () => {
  function rotateBytes(bytes, degrees) {
    const file = new File(Paths.cache, "1.mp4");
    file.write(bytes);
    const { uri } = rotateVideo({ uri: file.uri, extension: "mp4" }, degrees);
    return Buffer.from(new File(uri).bytesSync());
  }

  test("rewrites the matrix in the file", () => {
    expect(rotateBytes(createMp4(), 90)).toEqual(createMp4({ matrix: { b: 1, c: -1, x: 720 } }));
  });

  test("leaves a container that cannot be parsed unchanged", () => {
    const truncatedFile = createMp4().subarray(0, 200);

    expect(rotateBytes(truncatedFile, 90)).toEqual(truncatedFile);
  });

  test("closes the handle after a parse error", () => {
    const handle = { size: 0, close: jest.fn() };
    jest.spyOn(File.prototype, "open").mockReturnValueOnce(handle);

    rotateBytes(createMp4(), 90);

    expect(handle.close).toHaveBeenCalledTimes(1);
  });
});
