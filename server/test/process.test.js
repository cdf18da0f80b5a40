import assert from "node:assert/strict";
import { afterEach, beforeEach, mock, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { applyMigrations } from "../database.js";
import { spawnServer } from "./serverProcess.js";
import { connectClient, createTestDatabase } from "./testDatabase.js";

// NetInfo is the only native module that the app's client imports.
mock.module("@react-native-community/netinfo", { defaultExport: { configure() {} } });
const { createUsageService } = await import("../../app/services/usageClient.js");

const BODY = { periodStart: "2025-01-06", counts: { photo_taken: 12 } };

let database;
let server;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(async () => {
  await server?.stop();
  await database?.drop();
});

/** Starts the server and returns the app's client for it. */
async function startServer() {
  server = spawnServer({ DATABASE_URL: database.url });
  return createUsageService(await server.waitForUrl()).createClient();
}

async function waitUntil(predicate) {
  while (!(await predicate())) await setTimeout(10);
}

async function hasBlockedStatement() {
  const rows = await database.queryRows(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

async function isRefusingRequests() {
  const response = await fetch(`${await server.waitForUrl()}/health`).catch(() => null);
  return !response?.ok;
}

test("a count from the app's client reaches PostgreSQL", async () => {
  const usageClient = await startServer();

  const response = await usageClient.postCounts(BODY);

  assert.deepEqual(response, { statusCode: 200 });
  assert.deepEqual(await database.readTotals(), [
    { date: "2025-01-06", key: "photo_taken", total: 12 },
  ]);
});

test("a restarted server adds to the existing totals", async () => {
  const firstClient = await startServer();
  await firstClient.postCounts(BODY);
  await server.stop();

  const secondClient = await startServer();
  await secondClient.postCounts(BODY);

  const [{ total }] = await database.readTotals();
  assert.equal(total, 24);
});

test("accepted and rejected requests write nothing to the log", async () => {
  const usageClient = await startServer();

  await usageClient.postCounts(BODY);
  await usageClient.postCounts({ ...BODY, periodStart: "invalid" });

  const { output } = await server.stop();
  assert.match(output, /^Usage server listening on \S+\n$/);
});

test("SIGTERM completes the request in progress, then exits", { timeout: 30_000 }, async () => {
  const usageClient = await startServer();
  const lockingClient = await connectClient(database.url);
  await lockingClient.query("BEGIN; LOCK TABLE usage_totals");
  const responsePromise = usageClient.postCounts(BODY);
  await waitUntil(hasBlockedStatement);

  const exitPromise = server.stop();
  await waitUntil(isRefusingRequests);
  await lockingClient.end();

  assert.equal((await responsePromise).statusCode, 200);
  assert.equal((await exitPromise).exitCode, 0);
});

test("concurrent starts apply each migration once", async () => {
  await Promise.all([applyMigrations(database.url), applyMigrations(database.url)]);

  assert.deepEqual(await database.readTotals(), []);
});

test("the server exits with code 1 when DATABASE_URL is missing", async () => {
  const { exitCode, output } = await spawnServer({}).waitForExit();

  assert.equal(exitCode, 1);
  assert.match(output, /DATABASE_URL must be set/);
});

test("the server exits with code 1 when the database is unreachable", async () => {
  await database.refuseConnections();

  const { exitCode, output } = await spawnServer({ DATABASE_URL: database.url }).waitForExit();

  assert.equal(exitCode, 1);
  assert.match(output, /cannot connect to the database at DATABASE_URL/);
});
