import { join } from "node:path";
import { runner } from "node-pg-migrate";
import { Client, Pool } from "pg";

const CONNECTION_TIMEOUT_MS = 3_000;
// Shorter than the app's request timeout, so that counts are not stored after the app gives up.
const STATEMENT_TIMEOUT_MS = 5_000;
// Applies when PostgreSQL stops responding and so cannot report the statement timeout.
const QUERY_TIMEOUT_MS = 8_000;

// ORDER BY makes concurrent statements lock rows in the same order, which prevents deadlocks.
const ADD_COUNTS_SQL = `
  INSERT INTO usage_totals (period_start, counter_key, total)
  SELECT $1, key, value::bigint FROM json_each_text($2) ORDER BY key
  ON CONFLICT (period_start, counter_key)
  DO UPDATE SET total = usage_totals.total + excluded.total`;

export class DatabaseConnectionError extends Error {
  constructor(cause) {
    super(`cannot connect to the database at DATABASE_URL: ${describeError(cause)}`, { cause });
  }
}

/** Node reports a failed connection to a host with several addresses by `code` alone. */
export function describeError(error) {
  return error.message || error.code;
}

export async function applyMigrations(databaseUrl) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error) => {
    throw new DatabaseConnectionError(error);
  });

  try {
    await runner({
      dbClient: client,
      dir: join(import.meta.dirname, "migrations"),
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      // Instances that start together wait for the first one instead of failing.
      advisoryLockMode: "wait",
      log: () => {},
    });
  } finally {
    await client.end();
  }
}

export function createPool(databaseUrl) {
  return new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
}

export async function addCounts(pool, { periodStart, counts }) {
  await pool.query(ADD_COUNTS_SQL, [periodStart, JSON.stringify(counts)]);
}
