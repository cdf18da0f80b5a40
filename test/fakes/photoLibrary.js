/** Rejects without the add-only permission, and for a missing file. */
export function createFakePhotoLibrary({ files, permissions }) {
  const savedUris = [];
  const failingUris = new Set();

  return {
    saveFile: jest.fn(async (uri) => {
      if (!permissions.isGranted("photoLibrary")) {
        throw new Error("saveFile: the photoLibrary permission is not granted");
      }
      if (failingUris.delete(uri)) throw new Error(`saveFile: could not save ${uri}`);
      await files.readBytes(uri);
      savedUris.push(uri);
    }),

    getSavedUris: () => [...savedUris],
    failNextSave(uri) {
      failingUris.add(uri);
    },
  };
}
