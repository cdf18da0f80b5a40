import * as v from "valibot";

const PERMISSION_STATUSES = ["granted", "undetermined", "denied"];
const OPERATION_MODES = ["normal", "slow", "pending", "failing"];
const ROTATIONS = [0, 90, 180, 270];
export const BACK_SCENES = [
  "dogs",
  "dandelion",
  "brushes",
  "stream",
  "cat",
  "mountains",
  "fig",
  "sunset",
  "meadow",
];

const booleanSchema = v.pipe(v.unknown(), v.parseBoolean());
const numberSchema = v.pipe(v.unknown(), v.toNumber(), v.minValue(0));
const countSchema = v.pipe(numberSchema, v.integer(), v.maxValue(10_000));
const permissionSchema = v.picklist(PERMISSION_STATUSES);
const operationSchema = v.optional(v.picklist(OPERATION_MODES), "normal");

// docs/development.md describes each parameter.
const scenarioSchema = v.object({
  items: v.optional(countSchema),
  removed: v.optional(countSchema),
  burst: v.optional(countSchema),
  settings: v.optional(v.pipe(v.string(), v.parseJson(), v.looseObject({}))),
  records: v.optional(v.pipe(v.string(), v.parseJson(), v.looseObject({}))),
  newerSchema: v.optional(booleanSchema),
  reset: v.optional(booleanSchema, false),

  frame: v.optional(booleanSchema, true),
  insets: v.optional(booleanSchema, false),
  // Not "platform", which the Expo development server reserves.
  os: v.optional(v.picklist(["ios", "android"]), "ios"),
  textScale: v.optional(v.pipe(numberSchema, v.minValue(0.5)), 1),
  usageUrl: v.optional(v.union([v.literal("none"), v.pipe(v.string(), v.url())])),

  cameraPermission: v.optional(permissionSchema, "granted"),
  microphonePermission: v.optional(permissionSchema, "granted"),
  photoLibraryPermission: v.optional(permissionSchema, "undetermined"),
  scene: v.optional(v.picklist(["auto", ...BACK_SCENES]), "auto"),
  rotation: v.optional(v.pipe(numberSchema, v.picklist(ROTATIONS)), 0),
  megapixels: v.optional(v.pipe(numberSchema, v.minValue(0.1), v.maxValue(50)), 1.92),
  freeMb: v.optional(numberSchema, 32_000),
  cameraStart: v.optional(v.picklist([...OPERATION_MODES, "crashing"]), "normal"),
  reads: operationSchema,
  recordReads: operationSchema,
  fileReads: operationSchema,
  writes: operationSchema,
  librarySaves: v.optional(v.picklist([...OPERATION_MODES, "intermittent"]), "normal"),
  mailAccount: v.optional(booleanSchema, true),
  offline: v.optional(booleanSchema, false),
  appState: v.optional(v.picklist(["active", "inactive", "background"]), "active"),
});

const DEFAULT_SCENARIO = v.getDefaults(scenarioSchema);

/** Converts a query string to a complete scenario. Throws for an invalid value. */
export function parseScenario(query) {
  const result = v.safeParse(scenarioSchema, Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`Scenario parameter "${v.getDotPath(issue)}": ${issue.message}`);
  }
  return result.output;
}

/** Converts a partial scenario to a query string without defaults. Throws for an unknown name. */
export function serializeScenario(scenario) {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(scenario)) {
    if (!(name in DEFAULT_SCENARIO)) {
      throw new Error(`Unknown scenario parameter "${name}"`);
    }
    if (value !== undefined && value !== DEFAULT_SCENARIO[name]) {
      parameters.set(name, typeof value === "object" ? JSON.stringify(value) : value);
    }
  }
  return `?${parameters}`;
}
