import { readFileSync } from "node:fs";
import { createFakeOperations } from "./fakeOperations";

const DEFAULT_FREE_BYTES = 50_000_000_000;
const DEFAULT_BYTE_COUNT = 2_000_000;

/** A file without `bytes` has a size but no content, so a large one allocates nothing. */
function createFile({ bytes = null, byteCount, ...metadata }) {
  return {
    bytes,
    byteCount: byteCount ?? bytes?.length ?? DEFAULT_BYTE_COUNT,
    widthPx: 3024,
    heightPx: 4032,
    durationSec: null,
    modifiedAtMs: Date.now(),
    ...metadata,
  };
}

/** An in-memory `services.files`. The controls are synchronous and are not counted as calls. */
export function createFakeFiles() {
  const documentsByPath = new Map();
  const temporaryFilesByUri = new Map();
  let documentDirectoryUri = "file:///container-1/Documents/";
  let staleTemporaryUris = [];
  let temporaryFileCount = 0;
  let freeBytes = DEFAULT_FREE_BYTES;

  function getFile(uri) {
    const file = uri.startsWith(documentDirectoryUri)
      ? documentsByPath.get(uri.slice(documentDirectoryUri.length))
      : temporaryFilesByUri.get(uri);
    return file ?? null;
  }

  function requireFile(uri) {
    const file = getFile(uri);
    if (!file) throw new Error(`No file at uri ${uri}`);
    return file;
  }

  function addTemporaryFile({ extension = "jpg", ...metadata } = {}) {
    temporaryFileCount += 1;
    const uri = `file:///cache/temporary-${temporaryFileCount}.${extension}`;
    temporaryFilesByUri.set(uri, createFile(metadata));
    return { uri, extension };
  }

  const operations = createFakeOperations({
    moveToDocuments(temporaryUri, path) {
      const file = temporaryFilesByUri.get(temporaryUri);
      if (!file) throw new Error(`moveToDocuments: no temporary file at ${temporaryUri}`);
      documentsByPath.set(path, file);
      temporaryFilesByUri.delete(temporaryUri);
    },
    getFileInfo(path) {
      const file = documentsByPath.get(path);
      return file ? { bytes: file.byteCount, modifiedAtMs: file.modifiedAtMs } : null;
    },
    listFileNames(directoryPath) {
      const prefix = `${directoryPath}/`;
      const names = [...documentsByPath.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length).split("/")[0]);
      return [...new Set(names)];
    },
    deleteFile(path) {
      documentsByPath.delete(path);
    },
    readBytes: (uri) => requireFile(uri).bytes ?? new Uint8Array(0),
    readAssetBytes: (assetModule) => new Uint8Array(readFileSync(assetModule.uri)),
    writeTemporaryFile(bytes, extension) {
      if (bytes.length > freeBytes) {
        throw new Error(`writeTemporaryFile: ${bytes.length} bytes exceed freeBytes ${freeBytes}`);
      }
      return addTemporaryFile({ bytes, extension });
    },
    deleteTemporaryFile(uri) {
      temporaryFilesByUri.delete(uri);
    },
    deleteStaleTemporaryFiles() {
      staleTemporaryUris.forEach((uri) => temporaryFilesByUri.delete(uri));
    },
    getFreeBytes: () => freeBytes,
  });

  return {
    ...operations,
    getUri: (path) => `${documentDirectoryUri}${path}`,

    /** Takes `{ bytes or byteCount, extension, widthPx, heightPx, durationSec }`, all optional. */
    addTemporaryFile,
    addDocumentFile(path, metadata = {}) {
      documentsByPath.set(path, createFile(metadata));
    },
    /** Returns `{ bytes, byteCount, widthPx, heightPx, durationSec, modifiedAtMs }`, or null. */
    getFile,
    /** Like `getFile`, but throws for a missing file. */
    requireFile,
    getDocumentPaths: () => [...documentsByPath.keys()].sort(),
    getTemporaryUris: () => [...temporaryFilesByUri.keys()],
    /** Makes the existing temporary files belong to an earlier launch. */
    markTemporaryFilesStale() {
      staleTemporaryUris = [...temporaryFilesByUri.keys()];
    },
    setDocumentDirectoryUri(uri) {
      documentDirectoryUri = uri;
    },
    setFreeBytes(byteCount) {
      freeBytes = byteCount;
    },
  };
}
