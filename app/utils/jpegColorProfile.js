const MARKER_LENGTH = 2;
const SEGMENT_HEADER_LENGTH = 4;
const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const ICC_SIGNATURE = "ICC_PROFILE";

/** Returns the segments before the pixel data, each with its marker and length. */
function listHeaderSegments(bytes) {
  const segments = [];
  let offset = MARKER_LENGTH;
  while (bytes[offset] === MARKER_PREFIX && bytes[offset + 1] !== START_OF_SCAN) {
    const endOffset = offset + MARKER_LENGTH + ((bytes[offset + 2] << 8) | bytes[offset + 3]);
    segments.push(bytes.subarray(offset, endOffset));
    offset = endOffset;
  }
  return segments;
}

function isIccSegment(segment) {
  const signatureBytes = segment.subarray(SEGMENT_HEADER_LENGTH).subarray(0, ICC_SIGNATURE.length);
  return String.fromCharCode(...signatureBytes) === ICC_SIGNATURE;
}

/** Returns `jpegBytes` with the ICC profile of `sourceBytes`, unless it has a profile already. */
export function copyColorProfile(sourceBytes, jpegBytes) {
  const segments = listHeaderSegments(jpegBytes);
  if (segments.some(isIccSegment)) return jpegBytes;

  const profileBytes = listHeaderSegments(sourceBytes)
    .filter(isIccSegment)
    .flatMap((segment) => [...segment]);
  // The JFIF segment must stay first.
  const insertionOffset = MARKER_LENGTH + segments[0].length;
  const result = new Uint8Array(jpegBytes.length + profileBytes.length);
  result.set(jpegBytes.subarray(0, insertionOffset));
  result.set(profileBytes, insertionOffset);
  result.set(jpegBytes.subarray(insertionOffset), insertionOffset + profileBytes.length);
  return result;
}
