// A file system in memory, whose documents persist in IndexedDB.
//
// A file is `{ bytes, modifiedAtMs, durationSec }` with either a `blob` or a bundled `sampleUri`.
// Its URI is a loadable URL with the file's path as the fragment.
import * as database from "idb-keyval";

// Seeded files share one record, because thousands of separate writes take seconds. A record at a
// file's own path overrides it, and a null record marks a deleted file.
const SEEDED_FILES_KEY = "seededFiles";
const MISSING_FILE_URL = "data:,";

const fileStore = database.createStore("glowbug-preview", "files");
const filesByPath = new Map();
const objectUrlsByBlob = new WeakMap();

export async function loadFileSystem() {
  const records = Object.fromEntries(await database.entries(fileStore));
  const { [SEEDED_FILES_KEY]: seededFiles, ...changedFiles } = records;
  for (const [path, file] of Object.entries({ ...seededFiles, ...changedFiles })) {
    if (file) filesByPath.set(path, file);
  }
}

/** Replaces every stored file. Call it before `loadFileSystem`. */
export async function resetFileSystem(seededFiles) {
  await database.clear(fileStore);
  await database.set(SEEDED_FILES_KEY, seededFiles, fileStore);
}

function getContentUrl({ blob, sampleUri }) {
  if (sampleUri) return sampleUri;
  if (!objectUrlsByBlob.has(blob)) objectUrlsByBlob.set(blob, URL.createObjectURL(blob));
  return objectUrlsByBlob.get(blob);
}

export function getFile(path) {
  return filesByPath.get(path);
}

export function listPaths() {
  return [...filesByPath.keys()];
}

export function getUri(path) {
  const file = getFile(path);
  return `${file ? getContentUrl(file) : MISSING_FILE_URL}#${path}`;
}

export function getPath(uri) {
  return uri.split("#")[1];
}

export function getExistingFile(uri) {
  const file = getFile(getPath(uri));
  if (!file) throw new Error(`getExistingFile: no file at ${uri}`);
  return file;
}

let temporaryFileCount = 0;

export function createTemporaryFile(blob, extension, { durationSec } = {}) {
  temporaryFileCount += 1;
  const path = `cache/${temporaryFileCount}.${extension}`;
  filesByPath.set(path, { blob, bytes: blob.size, modifiedAtMs: Date.now(), durationSec });
  return { uri: getUri(path), extension };
}

export async function moveFile(temporaryUri, path) {
  const file = getExistingFile(temporaryUri);
  await database.set(path, file, fileStore);
  filesByPath.delete(getPath(temporaryUri));
  filesByPath.set(path, file);
}

export async function deleteFile(path) {
  const file = getFile(path);
  if (!file) return;
  await database.set(path, null, fileStore);
  filesByPath.delete(path);
  if (file.blob) URL.revokeObjectURL(getContentUrl(file));
}
