import { readFileSync } from "node:fs";

export const COUNTER_KEYS = JSON.parse(
  readFileSync(new URL("usageCounterKeys.json", import.meta.url)),
);
const COUNT_SCHEMA = { type: "integer", minimum: 0, maximum: 1_000_000 };
const MIN_PERIOD_START = "2025-01-01";
// A phone sends its local date, which can be ahead of UTC, from a clock that can be fast.
const MAX_CLOCK_OFFSET_MS = 2 * 24 * 60 * 60 * 1000;

export const COUNTS_BODY_SCHEMA = {
  type: "object",
  required: ["periodStart", "counts"],
  additionalProperties: false,
  properties: {
    periodStart: { type: "string", format: "date" },
    counts: {
      type: "object",
      additionalProperties: false,
      properties: Object.fromEntries(COUNTER_KEYS.map((key) => [key, COUNT_SCHEMA])),
    },
  },
};

/** Converts Ajv's first error. Fastify's default message does not name an unknown property. */
export function formatSchemaError([{ instancePath, params, message }]) {
  return new Error(
    "additionalProperty" in params
      ? `body${instancePath}/${params.additionalProperty} is not allowed`
      : `body${instancePath} ${message}`,
  );
}

/** Throws a 400 error for a date out of range. The range moves daily, so it is not in the schema. */
export function assertPeriodStartInRange(periodStart) {
  const maxPeriodStart = new Date(Date.now() + MAX_CLOCK_OFFSET_MS).toISOString().slice(0, 10);
  if (periodStart < MIN_PERIOD_START || periodStart > maxPeriodStart) {
    const message = `body/periodStart must be from ${MIN_PERIOD_START} to ${maxPeriodStart}`;
    throw Object.assign(new RangeError(message), { statusCode: 400 });
  }
}
