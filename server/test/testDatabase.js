import { randomUUID } from "node:crypto";
import { Client } from "pg";
import { getDatabaseUrl } from "../../dev/database.mjs";
import { describeError } from "../database.js";

const SETUP_INSTRUCTIONS = `Start PostgreSQL and create the development login:
  sudo service postgresql start
  sudo -u postgres psql < dev/createDatabase.sql
Or set DATABASE_URL to a login that can create databases.`;

export async function connectClient(databaseUrl) {
  const client = new Client(databaseUrl);
  await client.connect().catch((error) => {
    throw new Error(`Cannot connect to PostgreSQL: ${describeError(error)}\n${SETUP_INSTRUCTIONS}`);
  });
  return client;
}

async function queryRows(databaseUrl, sql) {
  const client = await connectClient(databaseUrl);
  const { rows } = await client.query(sql).finally(() => client.end());
  return rows;
}

/** Creates an empty database with a random name. The caller must call `drop()`. */
export async function createTestDatabase() {
  const adminUrl = getDatabaseUrl();
  const name = `glowbug_test_${randomUUID().replaceAll("-", "")}`;
  await queryRows(adminUrl, `CREATE DATABASE ${name}`);

  const url = new URL(adminUrl);
  url.pathname = name;

  return {
    url: url.href,
    queryRows: (sql) => queryRows(url.href, sql),
    readTotals: () =>
      queryRows(
        url.href,
        `SELECT period_start::text AS date, counter_key AS key, total::float8
         FROM usage_totals ORDER BY period_start, counter_key`,
      ),
    async refuseConnections() {
      await queryRows(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await queryRows(
        adminUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = '${name}' AND usename = current_user`,
      );
    },
    allowConnections: () => queryRows(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    drop: () => queryRows(adminUrl, `DROP DATABASE ${name}`),
  };
}
