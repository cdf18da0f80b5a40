import artwork from "./artwork.json";
import camera from "./camera.json";
import common from "./common.json";
import editor from "./editor.json";
import gallery from "./gallery.json";
import gate from "./gate.json";
import hunt from "./hunt.json";
import manageMedia from "./manageMedia.json";
import parent from "./parent.json";
import storage from "./storage.json";

export const en = {
  artwork,
  camera,
  common,
  editor,
  gallery,
  gate,
  hunt,
  manageMedia,
  parent,
  storage,
};
