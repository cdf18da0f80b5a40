import { Camera } from "expo-camera";
import * as MediaLibrary from "expo-media-library";
import { Platform } from "react-native";

// From this API level on, an app adds to the photo library without a permission.
const SCOPED_STORAGE_API_LEVEL = 30;

const WRITE_ONLY = true;
const READABLE_MEDIA_TYPES = [];

const PERMISSION_APIS = {
  camera: {
    get: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  microphone: {
    get: () => Camera.getMicrophonePermissionsAsync(),
    request: () => Camera.requestMicrophonePermissionsAsync(),
  },
  photoLibrary: {
    get: () => MediaLibrary.getPermissionsAsync(WRITE_ONLY, READABLE_MEDIA_TYPES),
    request: () => MediaLibrary.requestPermissionsAsync(WRITE_ONLY, READABLE_MEDIA_TYPES),
  },
};

function isAlwaysGranted(name) {
  return (
    name === "photoLibrary" &&
    Platform.OS === "android" &&
    Platform.Version >= SCOPED_STORAGE_API_LEVEL
  );
}

function toStatus({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export const permissions = {
  async getStatus(name) {
    return isAlwaysGranted(name) ? "granted" : toStatus(await PERMISSION_APIS[name].get());
  },
  async request(name) {
    return isAlwaysGranted(name) ? "granted" : toStatus(await PERMISSION_APIS[name].request());
  },
};
