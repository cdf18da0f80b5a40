import { Asset } from "expo-media-library";

export const photoLibrary = {
  // Passing an album, or reading the returned asset, would need read access to the library.
  async saveFile(uri) {
    await Asset.create(uri);
  },
};
