import { Image } from "expo-image";
import { PICTURE_ASSETS } from "../../../assets/pictures";
import { STICKER_ASSETS } from "../../../assets/stickers";

function Artwork({ source, size, style }) {
  return (
    <Image
      accessibilityLabel=""
      source={source}
      contentFit="contain"
      style={[{ width: size, height: size }, style]}
    />
  );
}

/** A decorative picture from assets/pictures. */
export function Picture({ name, size, style }) {
  return <Artwork source={PICTURE_ASSETS[name]} size={size} style={style} />;
}

/** A picture with a die-cut outline, from assets/stickers. */
export function Sticker({ stickerId, size, style }) {
  return <Artwork source={STICKER_ASSETS[stickerId]} size={size} style={style} />;
}
