import { createFakeServices } from "../fakes/createFakeServices";
import { advanceTime, press, renderApp } from "./renderApp";

/** Starts the app with `statuses`, an object from permission name to status. */
export function renderAppWithPermissions(statuses, serviceOverrides) {
  const services = createFakeServices(serviceOverrides);
  for (const [name, status] of Object.entries(statuses))
    services.permissions.setStatus(name, status);
  return renderApp({ services });
}

export function renderAppWithFreeBytes(freeBytes, options) {
  const services = createFakeServices();
  services.files.setFreeBytes(freeBytes);
  return renderApp({ services, ...options });
}

/** Starts a recording from photo mode, and leaves it running after `durationMs`. */
export async function startRecording(durationMs = 0) {
  await press("Video mode");
  await press("Start recording");
  await advanceTime(durationMs);
}
