export function LibraryCallouts() {
  return null;
}
