import { createFakeFiles } from "../../test/fakes/files";
import { trackSkiaObjects } from "../../test/support/skiaObjects";
import { addTestPhoto, getMaxDifference } from "../../test/support/skiaPixels";
import { readPixels } from "./readPixels";

describe("readPixels", () => {
  let files;
  let uri;

  beforeEach(async () => {
    files = createFakeFiles();
    const quadrantColors = ["red", "green", "yellow", "blue"];
    uri = await addTestPhoto(files, { width: 400, height: 300, quadrantColors });
  });

  test("reduces the longer edge to maxEdgePx", async () => {
    const { pixels, width, height } = await readPixels({ files, uri, maxEdgePx: 40 });

    expect([width, height, pixels.length]).toEqual([40, 30, 40 * 30 * 4]);
  });

  test("orders the bytes as RGBA, from the top left to the bottom right", async () => {
    const { pixels } = await readPixels({ files, uri });

    expect(getMaxDifference(pixels.slice(0, 4), [255, 0, 0, 255])).toBeLessThan(8);
    expect(getMaxDifference(pixels.slice(-4), [0, 0, 255, 255])).toBeLessThan(8);
  });

  test("leaves no Skia object undisposed", async () => {
    const { undisposed } = await trackSkiaObjects(() => readPixels({ files, uri }));

    expect(undisposed).toEqual([]);
  });
});
