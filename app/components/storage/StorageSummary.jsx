export function StorageSummary() {
  return null;
}
