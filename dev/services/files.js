import { Asset } from "expo-asset";
import { getScenario } from "../scenario/scenarioStore";
import { simulateOperation } from "../scenario/simulateOperation";
import {
  createTemporaryFile,
  deleteFile,
  getExistingFile,
  getFile,
  getPath,
  getUri,
  listPaths,
  moveFile,
} from "./fileSystem";

async function fetchBytes(url) {
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}

export const files = {
  getUri,
  deleteFile,

  async moveToDocuments(temporaryUri, path) {
    await simulateOperation("writes");
    await moveFile(temporaryUri, path);
  },

  async getFileInfo(path) {
    const file = getFile(path);
    return file ? { bytes: file.bytes, modifiedAtMs: file.modifiedAtMs } : null;
  },

  async listFileNames(directoryPath) {
    const prefix = `${directoryPath}/`;
    const names = listPaths()
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length).split("/")[0]);
    return [...new Set(names)];
  },

  async readBytes(uri) {
    await simulateOperation("fileReads");
    const { blob, sampleUri } = getExistingFile(uri);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : fetchBytes(sampleUri);
  },

  readAssetBytes: (assetModule) => fetchBytes(Asset.fromModule(assetModule).uri),

  async writeTemporaryFile(bytes, extension) {
    await simulateOperation("writes");
    return createTemporaryFile(new Blob([bytes]), extension);
  },

  deleteTemporaryFile: (uri) => deleteFile(getPath(uri)),

  // Temporary files are held in memory only, so none outlives its launch.
  deleteStaleTemporaryFiles: async () => {},

  getFreeBytes: async () => getScenario().freeMb * 1_000_000,
};
