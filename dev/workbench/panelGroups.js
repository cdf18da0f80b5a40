import { BACK_SCENES } from "../scenario/scenarioSchema";

// An option is `[value, label]`.
const PERMISSION_OPTIONS = [
  ["undetermined", "Ask"],
  ["granted", "Allowed"],
  ["denied", "Denied"],
];
const OPERATION_OPTIONS = [
  ["normal", "Normal"],
  ["slow", "Slow"],
  ["failing", "Failing"],
];

/** The panel's rows. `readOn` marks a parameter that the app reads only on launch or on resume. */
export const PANEL_GROUPS = [
  {
    title: "Camera",
    rows: [
      {
        name: "scene",
        label: "Scene",
        options: ["auto", ...BACK_SCENES].map((scene) => [scene, scene]),
      },
      {
        name: "rotation",
        label: "Held",
        options: [
          [0, "Upright"],
          [270, "Left"],
          [90, "Right"],
        ],
      },
      { name: "cameraStart", label: "Start", options: OPERATION_OPTIONS, readOn: "launch" },
    ],
  },
  {
    title: "Storage",
    rows: [
      {
        name: "items",
        label: "Replace gallery",
        options: [
          [0, "Empty"],
          [24, "24 items"],
          [5000, "5,000"],
        ],
        readOn: "launch",
      },
      {
        name: "freeMb",
        label: "Free space",
        options: [
          [32_000, "32 GB"],
          [150, "150 MB"],
        ],
      },
      { name: "writes", label: "Writes", options: OPERATION_OPTIONS },
    ],
  },
  {
    title: "Permissions",
    rows: [
      { name: "cameraPermission", label: "Camera", options: PERMISSION_OPTIONS, readOn: "resume" },
      {
        name: "microphonePermission",
        label: "Microphone",
        options: PERMISSION_OPTIONS,
        readOn: "resume",
      },
      {
        name: "photoLibraryPermission",
        label: "Add to Photos",
        options: PERMISSION_OPTIONS,
        readOn: "resume",
      },
    ],
  },
  {
    title: "Phone",
    rows: [
      {
        name: "os",
        label: "Platform",
        options: [
          ["ios", "iOS"],
          ["android", "Android"],
        ],
        readOn: "launch",
      },
      {
        name: "textScale",
        label: "Text size",
        options: [
          [1, "100%"],
          [1.5, "150%"],
          [2, "200%"],
        ],
        readOn: "launch",
      },
      {
        name: "offline",
        label: "Network",
        options: [
          [false, "Online"],
          [true, "Offline"],
        ],
      },
      {
        name: "appState",
        label: "App",
        options: [
          ["active", "Foreground"],
          ["background", "Background"],
        ],
      },
    ],
  },
];
