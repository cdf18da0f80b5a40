export function createFakeKeepAwake() {
  const activeTags = new Set();

  return {
    activate: jest.fn((tag) => {
      activeTags.add(tag);
    }),
    deactivate: jest.fn((tag) => {
      activeTags.delete(tag);
    }),

    isActive: () => activeTags.size > 0,
  };
}
