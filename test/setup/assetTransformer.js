// Resolves an asset import to its file path, so that fakes can read the real bytes.
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = { uri: ${JSON.stringify(filePath)} };`,
  }),
};
