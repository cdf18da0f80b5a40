import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";
import { Asset } from "expo-asset";
import { loadScaledFonts } from "./pageTheme";
import { getScenario, updateScenario, useScenario } from "./scenario/scenarioStore";
import { enableMouseScrolling, enableTouchScrolling } from "./scrolling";
import { prepareStorage } from "./seed/prepareStorage";
import { createPreviewServices } from "./services/createPreviewServices";
import { getDeviceEvents, useDeviceEvents } from "./services/deviceEvents";
import { pressBack } from "./services/system";
import { SystemUi } from "./systemUi/SystemUi";

export async function startApp() {
  // The scenario panel and Playwright control the simulated phone through this object.
  window.preview = {
    updateScenario,
    pressBack,
    getDeviceEvents,
    subscribeToScenario: useScenario.subscribe,
    subscribeToDeviceEvents: useDeviceEvents.subscribe,
  };

  await Promise.all([
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
    loadScaledFonts(getScenario().textScale),
    prepareStorage(),
  ]);

  // Skia reads the CanvasKit global on import, so the app cannot be imported before it has loaded.
  const { App } = await import("../app/App");
  const services = createPreviewServices();
  enableTouchScrolling();
  enableMouseScrolling();

  performance.mark("app-launch");
  registerRootComponent(() => (
    <>
      <App services={services} />
      <SystemUi />
    </>
  ));
}
