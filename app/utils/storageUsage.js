/** Totals `items`. A favourite counts in the "starred" category only, whatever its kind. */
export function measureStorageUsage(items) {
  const bytesByCategory = { starred: 0, photo: 0, video: 0 };
  for (const item of items) bytesByCategory[item.starred ? "starred" : item.kind] += item.bytes;

  return {
    bytesByCategory,
    totalBytes: bytesByCategory.starred + bytesByCategory.photo + bytesByCategory.video,
    itemCount: items.length,
    starredCount: items.filter((item) => item.starred).length,
  };
}

/** Names the exceeded limits. A "starredOver" warning is one that no cleanup can resolve. */
export function listStorageWarnings(storageUsage, { budgetBytes, countLimit, protectStarred }) {
  const protectedBytes = protectStarred ? storageUsage.bytesByCategory.starred : 0;
  const protectedCount = protectStarred ? storageUsage.starredCount : 0;
  const warnings = [];

  if (protectedBytes > budgetBytes) warnings.push("starredOverBudget");
  else if (storageUsage.totalBytes > budgetBytes) warnings.push("overBudget");

  if (protectedCount > countLimit) warnings.push("starredOverLimit");
  else if (storageUsage.itemCount > countLimit) warnings.push("overLimit");

  return warnings;
}
