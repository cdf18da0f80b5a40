import { STICKER_ASSETS } from "../../assets/stickers";

/** In tray order: dress-up, animals, nature, space, food, party. */
export const STICKER_IDS = Object.keys(STICKER_ASSETS);
