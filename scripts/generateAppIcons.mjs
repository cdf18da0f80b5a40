// Renders the app icons and the splash image in assets/images from the mascot.
import { mkdir, readFile, writeFile } from "node:fs/promises";
import sharp from "sharp";

const OUTPUT_DIRECTORY = new URL("../assets/images/", import.meta.url);
const ICON_SIZE_PX = 1024;
const MASCOT_SIZE_PX = 960;
// Android may mask an adaptive icon to its central 66 of 108 dp.
const ADAPTIVE_MASCOT_SIZE_PX = 620;

async function renderSvg(name, sizePx) {
  const svg = await readFile(new URL(`artwork/${name}.svg`, import.meta.url));
  return sharp(svg).resize(sizePx).png().toBuffer();
}

function centerImage(background, foreground) {
  return sharp(background).composite([{ input: foreground }]);
}

async function writeIcon(name, image) {
  const png = await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toBuffer();
  await writeFile(new URL(`${name}.png`, OUTPUT_DIRECTORY), png);
}

const sky = await renderSvg("nightSky", ICON_SIZE_PX);
const transparentSquare = {
  create: { width: ICON_SIZE_PX, height: ICON_SIZE_PX, channels: 4, background: "#00000000" },
};
const mascot = await renderSvg("mascot", MASCOT_SIZE_PX);
const paddedMascot = await centerImage(transparentSquare, mascot).png().toBuffer();
const adaptiveMascot = await renderSvg("mascot", ADAPTIVE_MASCOT_SIZE_PX);
const monochromeMascot = await renderSvg("mascotMonochrome", ADAPTIVE_MASCOT_SIZE_PX);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
// The App Store rejects an icon that has an alpha channel.
await writeIcon("icon", centerImage(sky, mascot).removeAlpha());
// iOS colours a tinted icon by its brightness.
await writeIcon("icon-tinted", sharp(paddedMascot).flatten().greyscale());
await writeIcon("adaptive-icon", centerImage(sky, adaptiveMascot));
await writeIcon("adaptive-icon-monochrome", centerImage(transparentSquare, monochromeMascot));
await writeIcon("splash-icon", sharp(paddedMascot));
