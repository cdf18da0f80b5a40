// Reads the output of `npm run build:bundles`.
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PACKAGE_SOURCE = /^\/(?<directory>.*node_modules\/(?<name>(@[^/]+\/)?[^/]+))/;

const readJson = (path) => JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), "utf8"));
const getFileBytes = (path) => statSync(join(OUTPUT_DIRECTORY, path)).size;

/**
 * `sources` has the path, from the project root, of every script and asset in a bundle. It omits
 * JSON modules.
 */
export function readPhoneBundles() {
  const { fileMetadata } = readJson("metadata.json");

  return ["android", "ios"].map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return {
      platform,
      bytecodeBytes: getFileBytes(bundle),
      assetBytes: assets.reduce((total, asset) => total + getFileBytes(asset.path), 0),
      sources: readJson(`${bundle}.map`).sources,
    };
  });
}

/** Returns a Map from name to directory of the npm packages that `sources` belong to. */
export function findSourcePackages(sources) {
  const matches = sources.map((source) => source.match(PACKAGE_SOURCE)).filter(Boolean);
  return new Map(matches.map(({ groups }) => [groups.name, groups.directory]));
}
