/** Totals `items`. A favourite counts in the "favourite" category only, whatever its kind. */
export function measureStorageUsage(items) {
  const bytesByCategory = { favourite: 0, photo: 0, video: 0 };
  for (const item of items) bytesByCategory[item.starred ? "favourite" : item.kind] += item.bytes;

  return {
    bytesByCategory,
    totalBytes: bytesByCategory.favourite + bytesByCategory.photo + bytesByCategory.video,
    itemCount: items.length,
    favouriteCount: items.filter((item) => item.starred).length,
  };
}

/** Names the exceeded limits. A "favouritesOver" warning is one that no cleanup can resolve. */
export function listStorageWarnings(usage, { budgetBytes, countLimit, protectStarred }) {
  const protectedBytes = protectStarred ? usage.bytesByCategory.favourite : 0;
  const protectedCount = protectStarred ? usage.favouriteCount : 0;
  const warnings = [];

  if (protectedBytes > budgetBytes) warnings.push("favouritesOverBudget");
  else if (usage.totalBytes > budgetBytes) warnings.push("overBudget");

  if (protectedCount > countLimit) warnings.push("favouritesOverLimit");
  else if (usage.itemCount > countLimit) warnings.push("overLimit");

  return warnings;
}
