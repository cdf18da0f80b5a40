// Fails if a phone bundle from `npm run build:bundles` is too large or has development files.
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import prettyBytes from "pretty-bytes";

const OUTPUT_DIRECTORY = "dist";
const MAX_BYTECODE_BYTES = 6_000_000;
const MAX_ASSET_BYTES = 5_000_000;
const ENTRY_SOURCE = "/index.js";
const DEVELOPMENT_SOURCE = /^\/(dev|test)\//;

const readJson = (path) => JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), "utf8"));
const getFileBytes = (path) => statSync(join(OUTPUT_DIRECTORY, path)).size;

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkSize(label, bytes, maxBytes) {
  if (bytes > maxBytes) {
    reportFailure(`${label}: ${bytes} bytes exceeds the limit of ${maxBytes}`);
  } else {
    console.log(`${label}: ${prettyBytes(bytes)} of ${prettyBytes(maxBytes)}`);
  }
}

/**
 * `sources` has the path, from the project root, of every script and asset in the bundle. It omits
 * JSON modules, which only ESLint's import/no-restricted-paths covers.
 */
function checkSources(platform, sources) {
  // With another path format, DEVELOPMENT_SOURCE would match nothing and the check would pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    reportFailure(`${platform} source map: expected ${ENTRY_SOURCE} among its sources`);
  }
  for (const source of sources.filter((path) => DEVELOPMENT_SOURCE.test(path))) {
    reportFailure(`${platform} bundle: contains the development file ${source}`);
  }
}

const { fileMetadata } = readJson("metadata.json");

for (const platform of ["android", "ios"]) {
  const { bundle, assets } = fileMetadata[platform];
  const assetBytes = assets.reduce((total, asset) => total + getFileBytes(asset.path), 0);

  checkSize(`${platform} bytecode`, getFileBytes(bundle), MAX_BYTECODE_BYTES);
  checkSize(`${platform} assets`, assetBytes, MAX_ASSET_BYTES);
  checkSources(platform, readJson(`${bundle}.map`).sources);
}
