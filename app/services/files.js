import { Asset } from "expo-asset";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
// The current API deletes and lists on the JavaScript thread, and its free space on iOS omits what
// the system can purge. The legacy functions do neither.
import { deleteAsync, getFreeDiskStorageAsync, readDirectoryAsync } from "expo-file-system/legacy";
import { Image } from "expo-image";
import pLimit from "p-limit";

const TEMPORARY_DIRECTORY = "Temporary";

// The cache directories that expo-camera, expo-image-manipulator and this adapter write to.
const MEDIA_CACHE_DIRECTORIES = ["Camera", "ImageManipulator", TEMPORARY_DIRECTORY];

// On Android, concurrent reads of one asset would each rewrite the same cache file.
const enqueueAssetRead = pLimit(1);

export function deleteFileAtUri(uri) {
  return deleteAsync(uri, { idempotent: true });
}

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

async function readBytes(uri) {
  return new File(uri).bytes();
}

async function readAssetBytes(assetModule) {
  // In an Android release build an image is a drawable resource, which fromModule marks as
  // downloaded although it has no file. Downloading a new Asset copies the resource to one.
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return readBytes(localUri);
}

async function writeTemporaryFile(bytes, extension) {
  const file = new File(Paths.cache, TEMPORARY_DIRECTORY, `${randomUUID()}.${extension}`);
  try {
    createParentDirectory(file);
    file.write(bytes);
    if (file.size !== bytes.length) {
      throw new Error(
        `writeTemporaryFile: expected ${bytes.length} bytes at ${file.uri}, found ${file.size}`,
      );
    }
  } catch (error) {
    await deleteFileAtUri(file.uri);
    throw error;
  }
  return { uri: file.uri, extension };
}

async function listTemporaryUris() {
  return MEDIA_CACHE_DIRECTORIES.map((name) => new Directory(Paths.cache, name))
    .filter((directory) => directory.exists)
    .flatMap((directory) => directory.list())
    .map((entry) => entry.uri);
}

export function createFilesService() {
  const documentDirectoryUri = Paths.document.uri;
  const getUri = (path) => `${documentDirectoryUri}${path}`;

  // Listed before any capture can start, so the list holds only files from earlier launches.
  const staleUrisPromise = listTemporaryUris();

  return {
    getUri,

    async moveToDocuments(temporaryUri, path) {
      const destination = new File(getUri(path));
      createParentDirectory(destination);
      await new File(temporaryUri).move(destination, { overwrite: true });
    },

    async getFileInfo(path) {
      const file = new File(getUri(path));
      return file.exists ? { bytes: file.size, modifiedAtMs: file.lastModified } : null;
    },

    async listFileNames(directoryPath) {
      const directoryUri = getUri(directoryPath);
      return new Directory(directoryUri).exists ? readDirectoryAsync(directoryUri) : [];
    },

    async deleteStaleTemporaryFiles() {
      const staleUris = await staleUrisPromise;
      await Promise.all([...staleUris.map(deleteFileAtUri), Image.clearDiskCache()]);
    },

    deleteFile: (path) => deleteFileAtUri(getUri(path)),
    deleteTemporaryFile: deleteFileAtUri,
    getFreeBytes: () => getFreeDiskStorageAsync(),
    readAssetBytes: (assetModule) => enqueueAssetRead(readAssetBytes, assetModule),
    readBytes,
    writeTemporaryFile,
  };
}
