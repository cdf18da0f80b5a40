import rateLimit from "@fastify/rate-limit";
import Fastify from "fastify";
import {
  assertPeriodStartInRange,
  COUNTS_BODY_SCHEMA,
  formatSchemaError,
} from "./countsValidation.js";
import { addCounts, createPool, describeError } from "./database.js";

const MAX_BODY_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_REQUESTS_PER_MINUTE = 6_000;

/** Creates the Fastify instance and its connection pool. `app.close()` closes both. */
export function createApp({ databaseUrl, maxRequestsPerMinute = DEFAULT_MAX_REQUESTS_PER_MINUTE }) {
  const pool = createPool(databaseUrl);
  // Without a listener, the loss of an idle connection would end the process.
  pool.on("error", logDatabaseError);

  const app = Fastify({
    // Fastify's logger records the address and the time of each request.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // By default, Fastify converts "12" to 12 and drops unknown properties without an error.
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false } },
    schemaErrorFormatter: formatSchemaError,
  });

  app.register(rateLimit, {
    max: maxRequestsPerMinute,
    timeWindow: "1 minute",
    // The default key is the client's address, which the server must not keep.
    keyGenerator: () => "global",
  });
  app.register(registerRoutes, { pool });

  // A connection that is busy at shutdown would stay open for the 72 s keep-alive timeout.
  app.addHook("preClose", async () => {
    app.server.keepAliveTimeout = 1;
  });
  app.addHook("onClose", () => pool.end());

  return app;
}

async function registerRoutes(app, { pool }) {
  app.post("/v1/counts", { schema: { body: COUNTS_BODY_SCHEMA } }, async ({ body }) => {
    assertPeriodStartInRange(body.periodStart);
    await addCounts(pool, body).catch(throwUnavailableError);
    return { status: "ok" };
  });

  app.get("/health", { config: { rateLimit: false } }, async () => {
    await pool.query("SELECT 1").catch(throwUnavailableError);
    return { status: "ok" };
  });
}

/** Logs `databaseError` and answers 503 without its details. */
function throwUnavailableError(databaseError) {
  logDatabaseError(databaseError);
  throw Object.assign(new Error("database is unavailable"), { statusCode: 503 });
}

function logDatabaseError(error) {
  console.error(`Database error: ${describeError(error)}`);
}
