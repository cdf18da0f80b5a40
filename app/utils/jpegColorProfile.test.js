import sharp from "sharp";
import { copyColorProfile } from "./jpegColorProfile";

function createImage() {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: "#E51E28" } }).jpeg();
}

const createTaggedJpeg = (profileName) => createImage().withIccProfile(profileName).toBuffer();
const readProfile = async (bytes) => (await sharp(bytes).metadata()).icc;

describe("copyColorProfile", () => {
  test("tags an untagged JPEG with the profile of its source", async () => {
    const sourceBytes = await createTaggedJpeg("p3");

    const result = copyColorProfile(sourceBytes, await createImage().toBuffer());

    expect(await readProfile(result)).toEqual(await readProfile(sourceBytes));
  });

  test("leaves a JPEG that has a profile unchanged", async () => {
    const jpegBytes = await createTaggedJpeg("srgb");

    expect(copyColorProfile(await createTaggedJpeg("p3"), jpegBytes)).toBe(jpegBytes);
  });

  test("adds nothing when the source has no profile", async () => {
    const jpegBytes = await createImage().toBuffer();

    expect([...copyColorProfile(jpegBytes, jpegBytes)]).toEqual([...jpegBytes]);
  });
});
