/** The properties that the model tracks. An erased `item` is null. */
function describeItem(item) {
  if (item === null) return { isErased: true };
  return {
    isErased: false,
    isRemoved: item.deletedAt !== null,
    isSaved: item.savedToLibraryAt !== null,
    starred: item.starred,
    kind: item.kind,
    bytes: item.bytes,
    createdAt: item.createdAt,
  };
}

/**
 * Holds the values that each property of each acknowledged item may have. An acknowledged change
 * permits only the new value; a failed or interrupted one permits the old value too.
 */
export function createMediaModel() {
  const entriesById = new Map();

  function acknowledgeItem(item, recipe = null) {
    const properties = Object.entries(describeItem(item)).map(([name, value]) => [name, [value]]);
    entriesById.set(item.id, { permittedValues: Object.fromEntries(properties), recipe });
  }

  /** Runs `operation`, which sets the property `name` of the items with `ids` to `value`. */
  async function trackChange({ ids, name, value }, operation) {
    const entries = ids.map((id) => entriesById.get(id)).filter(Boolean);
    for (const { permittedValues } of entries) permittedValues[name].push(value);
    await operation();
    for (const { permittedValues } of entries) permittedValues[name] = [value];
  }

  /** Fails when an acknowledged item or change is lost, or an erased item has returned. */
  async function verifyItems(media) {
    for (const [id, { permittedValues, recipe }] of entriesById) {
      const item = media.getItem(id);
      for (const [name, value] of Object.entries(describeItem(item))) {
        if (!permittedValues[name].includes(value)) {
          throw new Error(
            `Expected ${name} of ${id} in [${permittedValues[name]}], found ${value}`,
          );
        }
      }
      if (item) expect(await media.loadRecipe(id)).toEqual(recipe);
    }
  }

  return { acknowledgeItem, trackChange, verifyItems };
}
