import { registerRootComponent } from "expo";
import { App } from "./app/App";
import { createDeviceServices } from "./app/services/createDeviceServices";

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
