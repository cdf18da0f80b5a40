import { registerRootComponent } from "expo";
import { loadScaledFonts } from "../pageTheme";
import { Workbench } from "./Workbench";

export async function startWorkbench() {
  await loadScaledFonts(1);
  registerRootComponent(Workbench);
}
