import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { deleteAsync, readDirectoryAsync } from "expo-file-system/legacy";
import { Image } from "expo-image";
import { createFilesService } from "./files";

// File and Directory run on the in-memory file system that expo-file-system provides for Jest.
jest.mock("expo-crypto", () => ({ randomUUID: () => "uuid" }));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-file-system/legacy", () => ({
  deleteAsync: jest.fn(),
  getFreeDiskStorageAsync: async () => 123,
  readDirectoryAsync: jest.fn(async () => ["1.jpg"]),
}));

const BYTES = Uint8Array.of(1, 2, 3);

let files;

beforeEach(() => {
  jest.clearAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
  files = createFilesService();
});

function createFile(directory, path, bytes = BYTES) {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(bytes);
  return file;
}

describe("files in the document directory", () => {
  test("getUri resolves a path against the document directory", () => {
    expect(files.getUri("media/1.jpg")).toBe(new File(Paths.document, "media", "1.jpg").uri);
  });

  test("moveToDocuments moves a file into a new directory", async () => {
    const source = createFile(Paths.cache, "Camera/1.jpg");

    await files.moveToDocuments(source.uri, "media/thumbnails/1.jpg");

    expect(await files.readBytes(files.getUri("media/thumbnails/1.jpg"))).toEqual(BYTES);
    expect(source.exists).toBe(false);
  });

  test("moveToDocuments replaces an existing file", async () => {
    const destination = createFile(Paths.document, "media/1.jpg", Uint8Array.of(9));

    await files.moveToDocuments(createFile(Paths.cache, "1.jpg").uri, "media/1.jpg");

    expect(await destination.bytes()).toEqual(BYTES);
  });

  test("getFileInfo returns the size and modification time", async () => {
    const { lastModified } = createFile(Paths.document, "media/1.jpg");

    expect(await files.getFileInfo("media/1.jpg")).toEqual({
      bytes: 3,
      modifiedAtMs: lastModified,
    });
  });

  test("getFileInfo returns null for a missing file", async () => {
    expect(await files.getFileInfo("media/1.jpg")).toBeNull();
  });

  test("listFileNames uses the asynchronous listing", async () => {
    new Directory(Paths.document, "media").create();

    expect(await files.listFileNames("media")).toEqual(["1.jpg"]);
    expect(readDirectoryAsync).toHaveBeenCalledWith(files.getUri("media"));
  });

  test("listFileNames returns [] for a missing directory", async () => {
    expect(await files.listFileNames("media")).toEqual([]);
  });

  test("deleteFile is idempotent", async () => {
    await files.deleteFile("media/1.jpg");

    expect(deleteAsync).toHaveBeenCalledWith(files.getUri("media/1.jpg"), { idempotent: true });
  });

  test("getFreeBytes uses getFreeDiskStorageAsync", async () => {
    expect(await files.getFreeBytes()).toBe(123);
  });
});

describe("temporary files", () => {
  const temporaryUri = new File(Paths.cache, "Temporary/uuid.jpg").uri;

  test("writeTemporaryFile writes to the cache", async () => {
    const result = await files.writeTemporaryFile(BYTES, "jpg");

    expect(result).toEqual({ uri: temporaryUri, extension: "jpg" });
    expect(await files.readBytes(temporaryUri)).toEqual(BYTES);
  });

  test("writeTemporaryFile deletes a short file and rejects", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {});

    await expect(files.writeTemporaryFile(BYTES, "jpg")).rejects.toThrow("expected 3 bytes");
    expect(deleteAsync).toHaveBeenCalledWith(temporaryUri, { idempotent: true });
  });

  test.each(["Camera", "ImageManipulator", "Temporary"])(
    "deleteStaleTemporaryFiles deletes only files of an earlier launch from %s",
    async (directoryName) => {
      const staleFile = createFile(Paths.cache, `${directoryName}/stale.jpg`);
      const relaunchedFiles = createFilesService();
      createFile(Paths.cache, `${directoryName}/current.jpg`);

      await relaunchedFiles.deleteStaleTemporaryFiles();

      expect(deleteAsync.mock.calls).toEqual([[staleFile.uri, { idempotent: true }]]);
    },
  );

  test("deleteStaleTemporaryFiles clears expo-image's disk cache", async () => {
    await files.deleteStaleTemporaryFiles();

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  });
});

describe("readAssetBytes", () => {
  test.each([
    ["an Android drawable resource", "assets_stickers_star", true],
    ["a development server asset", "http://localhost:8081/assets/stickers/star.webp", false],
    ["an iOS bundle file", "file:///Glowbug.app/assets/stickers/star.webp", false],
  ])("downloads %s to a file before reading it", async (_description, uri, downloaded) => {
    const asset = new Asset({ name: "star", type: "webp", hash: "md5", uri });
    Object.assign(asset, { downloaded, localUri: downloaded ? uri : null });
    jest.spyOn(Asset, "fromModule").mockReturnValueOnce(asset);
    const localUri = createFile(Paths.cache, "ExponentAsset-md5.webp").uri;
    const download = jest.spyOn(Asset.prototype, "downloadAsync").mockResolvedValue({ localUri });

    expect(await files.readAssetBytes(1)).toEqual(BYTES);
    expect(download.mock.contexts).toMatchObject([
      { uri, hash: "md5", type: "webp", downloaded: false },
    ]);
  });
});
