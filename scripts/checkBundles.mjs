// Fails if a phone bundle from `npm run build:bundles` is too large, has development files, or has
// a package that the Licences screen omits.
import { readFileSync } from "node:fs";
import prettyBytes from "pretty-bytes";
import { findSourcePackages, readPhoneBundles } from "./phoneBundles.mjs";

const MAX_BYTECODE_BYTES = 6_000_000;
const MAX_ASSET_BYTES = 5_000_000;
const ENTRY_SOURCE = "/index.js";
const DEVELOPMENT_SOURCE = /^\/(dev|test)\//;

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

/** JSON modules are not among `sources`; ESLint's import/no-restricted-paths covers them. */
function checkSources(platform, sources) {
  // With another path format, DEVELOPMENT_SOURCE would match nothing and the check would pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    reportFailure(`${platform} source map: expected ${ENTRY_SOURCE} among its sources`);
  }
  for (const source of sources.filter((path) => DEVELOPMENT_SOURCE.test(path))) {
    reportFailure(`${platform} bundle: contains the development file ${source}`);
  }
}

function checkLicences(platform, sources) {
  const { software } = JSON.parse(readFileSync("assets/licences.json", "utf8"));
  const listedNames = software.flatMap((licence) => licence.names);
  for (const name of findSourcePackages(sources).keys()) {
    if (!listedNames.includes(name)) {
      reportFailure(`${platform} bundle: no licence for ${name}; run "npm run assets:licences"`);
    }
  }
}

for (const { platform, bytecodeBytes, assetBytes, sources } of readPhoneBundles()) {
  checkSize(`${platform} bytecode`, bytecodeBytes, MAX_BYTECODE_BYTES);
  checkSize(`${platform} assets`, assetBytes, MAX_ASSET_BYTES);
  checkSources(platform, sources);
  checkLicences(platform, sources);
}
