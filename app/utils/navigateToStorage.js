/** Opens the gate, then Storage above the parent home, through `navigate(routeName, params)`. */
export function navigateToStorage(navigate) {
  navigate("Parent", { screen: "Storage", initial: false });
}
