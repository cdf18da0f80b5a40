import cors from "@fastify/cors";
import { createApp } from "../server/app.js";
import { applyMigrations, DatabaseConnectionError } from "../server/database.js";
import { getDatabaseUrl } from "./database.mjs";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/**
 * Starts the usage server on a free loopback port, with CORS for the browser preview.
 * Resolves with `{ url, close }`, or with null when the database is unreachable.
 */
export async function startUsageServer() {
  const databaseUrl = getDatabaseUrl();
  try {
    await applyMigrations(databaseUrl);
  } catch (error) {
    if (error instanceof DatabaseConnectionError) return null;
    throw error;
  }

  const app = createApp({ databaseUrl });
  app.register(cors, { origin: LOOPBACK_ORIGIN });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  return { url, close: () => app.close() };
}
