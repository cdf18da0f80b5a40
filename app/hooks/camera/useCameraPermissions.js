import { usePermission } from "../usePermission";

export function useCameraPermissions() {
  const camera = usePermission("camera");
  const microphone = usePermission("microphone");

  async function requestMicrophone() {
    if (microphone.status === "undetermined") await microphone.requestPermission();
  }

  async function requestCamera() {
    // The microphone prompt follows at once, while the parent still holds the phone.
    if ((await camera.requestPermission()) === "granted") await requestMicrophone();
  }

  return {
    cameraStatus: camera.status,
    hasMicrophone: microphone.status === "granted",
    requestCamera,
    requestMicrophone,
  };
}
