import { File, FileMode } from "expo-file-system";
import { logError } from "../../utils/logError";
import { createRotationPatch } from "../../utils/videoContainer";
import { deleteFileAtUri } from "../files";
import { createRotatedCopy } from "../images";

/** Returns `photo` turned clockwise by `degrees`, or unchanged if that fails. */
export async function rotatePhoto(photo, degrees) {
  if (degrees === 0) return photo;
  try {
    const rotatedPhoto = await createRotatedCopy(photo.uri, degrees);
    deleteFileAtUri(photo.uri).catch(logError);
    return rotatedPhoto;
  } catch (error) {
    logError(error);
    return photo;
  }
}

function patchVideoFile(uri, degrees) {
  const handle = new File(uri).open(FileMode.ReadWrite);

  function readBytes(offset, length) {
    handle.offset = offset;
    return handle.readBytes(length);
  }

  try {
    const patch = createRotationPatch({ size: handle.size, readBytes }, degrees);
    handle.offset = patch.offset;
    handle.writeBytes(patch.bytes);
  } finally {
    handle.close();
  }
}

/** Returns `video` turned clockwise by `degrees`, or unchanged if its container cannot be parsed. */
export function rotateVideo(video, degrees) {
  if (degrees === 0) return video;
  try {
    patchVideoFile(video.uri, degrees);
  } catch (error) {
    logError(error);
  }
  return video;
}
