// Writes assets/licences.json, which the Licences screen shows. Run after a change of dependencies.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { format, resolveConfig } from "prettier";
import { findSourcePackages, readPhoneBundles } from "./phoneBundles.mjs";

const OUTPUT_PATH = "assets/licences.json";

const META_COPYRIGHT = "Meta Platforms, Inc. and affiliates.";

// These packages are published without their licence file.
const MIT_COPYRIGHT_BY_PACKAGE = {
  "@react-native-community/slider": "2019 callstack",
  "@react-native/assets-registry": META_COPYRIGHT,
  "@react-native/js-polyfills": META_COPYRIGHT,
  "@react-native/normalize-colors": META_COPYRIGHT,
  "@react-native/virtualized-lists": META_COPYRIGHT,
  "metro-runtime": META_COPYRIGHT,
};

const readText = (filePath) => readFileSync(filePath, "utf8");

function createMitText(copyright) {
  return readText("node_modules/react/LICENSE").replace(
    /^Copyright.*/m,
    `Copyright (c) ${copyright}`,
  );
}

function readPackageLicence({ name, directory }) {
  const spdxId = JSON.parse(readText(`${directory}/package.json`)).license;
  if (name in MIT_COPYRIGHT_BY_PACKAGE) {
    return { name, spdxId, text: createMitText(MIT_COPYRIGHT_BY_PACKAGE[name]) };
  }

  const fileName = readdirSync(directory).find((candidate) => /^licen[cs]e/i.test(candidate));
  if (!fileName) throw new Error(`readPackageLicence: no licence file in ${directory}`);
  return { name, spdxId, text: readText(`${directory}/${fileName}`) };
}

/** Returns the bundled packages, and the dependencies that have only native code. */
function listShippedPackages() {
  const directoriesByName = findSourcePackages(
    readPhoneBundles().flatMap(({ sources }) => sources),
  );
  for (const name of Object.keys(JSON.parse(readText("package.json")).dependencies)) {
    directoriesByName.set(name, `node_modules/${name}`);
  }
  const names = [...directoriesByName.keys()].sort();
  return names.map((name) => ({ name, directory: directoriesByName.get(name) }));
}

/** Joins the lines of each paragraph, so that the text wraps to the width of a phone. */
function unwrapParagraphs(text) {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/-{4,}/g, "").replace(/\s+/g, " ").trim())
    .join("\n\n");
}

/** Returns one `{ names, spdxId, text }` for each distinct text in `licences`. */
function groupByText(licences) {
  const groupsByText = new Map();
  for (const { name, spdxId, text: wrappedText } of licences) {
    const text = unwrapParagraphs(wrappedText);
    const names = groupsByText.get(text)?.names ?? [];
    groupsByText.set(text, { names: [...names, name], spdxId, text });
  }
  return [...groupsByText.values()];
}

const artworkLicences = [
  { name: "Fluent Emoji", spdxId: "MIT", text: createMitText("Microsoft Corporation.") },
  { name: "Ionicons", spdxId: "MIT", text: createMitText("2015-present Ionic (http://ionic.io/)") },
  { name: "Fredoka", spdxId: "OFL-1.1", text: readText("assets/fonts/Fredoka-OFL.txt") },
  { name: "Nunito", spdxId: "OFL-1.1", text: readText("assets/fonts/Nunito-OFL.txt") },
];

const softwareLicences = [
  ...listShippedPackages().map(readPackageLicence),
  // @shopify/react-native-skia links Skia, whose licence only its WebAssembly build includes.
  {
    name: "Skia",
    spdxId: "BSD-3-Clause",
    text: readText("node_modules/canvaskit-wasm/LICENSE").replace(/^\/\//gm, ""),
  },
];

const json = JSON.stringify({
  artwork: groupByText(artworkLicences),
  software: groupByText(softwareLicences),
});
const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), parser: "json" };
writeFileSync(OUTPUT_PATH, await format(json, prettierOptions));
