import assert from "node:assert/strict";
import { after, afterEach, beforeEach, describe, test } from "node:test";
import { createApp } from "../app.js";
import { COUNTER_KEYS } from "../countsValidation.js";
import { applyMigrations } from "../database.js";
import { createTestDatabase } from "./testDatabase.js";

const DATE = "2025-01-06";
const VALID_BODY = { periodStart: DATE, counts: { photo_taken: 12, filter_applied: 4 } };

const database = await createTestDatabase();
await applyMigrations(database.url);
let app;

beforeEach(async () => {
  await database.queryRows("DELETE FROM usage_totals");
  app = createApp({ databaseUrl: database.url });
});
afterEach(() => app.close());
after(() => database.drop());

function postBody(body, options) {
  return app.inject({ method: "POST", url: "/v1/counts", body, ...options });
}

describe("totals", () => {
  test("a valid post answers 200 and stores one row per key", async () => {
    const response = await postBody(VALID_BODY);

    assert.equal(response.statusCode, 200);
    assert.deepEqual(await database.readTotals(), [
      { date: DATE, key: "filter_applied", total: 4 },
      { date: DATE, key: "photo_taken", total: 12 },
    ]);
  });

  test("posts with the same date and key add to one row", async () => {
    await postBody({ periodStart: DATE, counts: { photo_taken: 12 } });
    await postBody({ periodStart: DATE, counts: { photo_taken: 30 } });

    assert.deepEqual(await database.readTotals(), [{ date: DATE, key: "photo_taken", total: 42 }]);
  });

  test("posts with different dates use separate rows", async () => {
    await postBody({ periodStart: "2025-01-06", counts: { photo_taken: 1 } });
    await postBody({ periodStart: "2025-01-07", counts: { photo_taken: 2 } });

    assert.deepEqual(await database.readTotals(), [
      { date: "2025-01-06", key: "photo_taken", total: 1 },
      { date: "2025-01-07", key: "photo_taken", total: 2 },
    ]);
  });

  test("concurrent posts with keys in opposite orders give exact totals", async () => {
    const postCount = 200;
    const entries = COUNTER_KEYS.map((key) => [key, 1]);
    const bodies = Array.from({ length: postCount }, (_, index) => ({
      periodStart: DATE,
      counts: Object.fromEntries(index % 2 === 0 ? entries : entries.toReversed()),
    }));

    await Promise.all(bodies.map((body) => postBody(body)));

    assert.deepEqual(
      await database.readTotals(),
      COUNTER_KEYS.toSorted().map((key) => ({ date: DATE, key, total: postCount })),
    );
  });
});

describe("validation", () => {
  async function assertRejected(body, fieldName) {
    const response = await postBody(body);

    assert.equal(response.statusCode, 400);
    assert.match(response.json().message, new RegExp(fieldName));
    assert.deepEqual(await database.readTotals(), []);
  }

  test("rejects an unknown property", () =>
    assertRejected({ ...VALID_BODY, deviceId: "abc" }, "deviceId"));

  test("rejects an unknown counter key", () =>
    assertRejected({ periodStart: DATE, counts: { photo_taken: 1, age: 5 } }, "counts/age"));

  for (const counts of [undefined, null, [], "12"]) {
    test(`rejects counts ${JSON.stringify(counts)}`, () =>
      assertRejected({ periodStart: DATE, counts }, "counts"));
  }

  for (const count of [-1, 1.5, 1_000_001, "12", true, null, [12]]) {
    test(`rejects the count ${JSON.stringify(count)}`, () =>
      assertRejected(
        { periodStart: DATE, counts: { edit_saved: 1, photo_taken: count } },
        "counts/photo_taken",
      ));
  }

  for (const count of [0, 1_000_000]) {
    test(`accepts the count ${count}`, async () => {
      const response = await postBody({ periodStart: DATE, counts: { photo_taken: count } });

      assert.equal(response.statusCode, 200);
    });
  }

  const invalidDates = ["2024-12-31", "2025-02-29", "2025-13-01", "2025-1-6", `${DATE}T10:00:00Z`];
  for (const periodStart of [...invalidDates, 20250106, undefined]) {
    test(`rejects periodStart ${JSON.stringify(periodStart)}`, () =>
      assertRejected({ ...VALID_BODY, periodStart }, "periodStart"));
  }

  test("accepts periodStart 2025-01-01", async () => {
    const response = await postBody({ ...VALID_BODY, periodStart: "2025-01-01" });

    assert.equal(response.statusCode, 200);
  });

  test("accepts a periodStart two days ahead", async (context) => {
    context.mock.method(Date, "now", () => Date.parse("2026-03-10T00:00:00Z"));

    const response = await postBody({ ...VALID_BODY, periodStart: "2026-03-12" });

    assert.equal(response.statusCode, 200);
  });

  test("rejects a periodStart three days ahead", async (context) => {
    context.mock.method(Date, "now", () => Date.parse("2026-03-10T23:59:59Z"));

    await assertRejected({ ...VALID_BODY, periodStart: "2026-03-13" }, "periodStart");
  });

  const jsonOptions = { headers: { "content-type": "application/json" } };

  test("answers 400 to malformed JSON", async () => {
    const response = await postBody('{"periodStart":', jsonOptions);

    assert.equal(response.statusCode, 400);
  });

  for (const [byteCount, statusCode] of [
    [4096, 200],
    [4097, 413],
  ]) {
    test(`answers ${statusCode} to a body of ${byteCount} bytes`, async () => {
      const response = await postBody(JSON.stringify(VALID_BODY).padEnd(byteCount), jsonOptions);

      assert.equal(response.statusCode, statusCode);
    });
  }
});

describe("after the rate limit is reached", () => {
  const body = { periodStart: DATE, counts: { photo_taken: 1 } };

  beforeEach(async () => {
    await app.close();
    app = createApp({ databaseUrl: database.url, maxRequestsPerMinute: 1 });
    await postBody(body, { remoteAddress: "127.0.0.2" });
  });

  test("a post from another address answers 429 and stores nothing", async () => {
    const response = await postBody(body, { remoteAddress: "127.0.0.3" });

    assert.equal(response.statusCode, 429);
    assert.deepEqual(await database.readTotals(), [{ date: DATE, key: "photo_taken", total: 1 }]);
  });

  test("GET /health answers 200", async () => {
    const response = await app.inject("/health");

    assert.equal(response.statusCode, 200);
  });
});

describe("after the database closes its connections", () => {
  beforeEach(async (context) => {
    context.mock.method(console, "error", () => {});
    // Leaves an idle connection in the pool.
    await app.inject("/health");
    await database.refuseConnections();
  });
  afterEach(() => database.allowConnections());

  test("a post answers 503 without details of the database", async () => {
    const response = await postBody(VALID_BODY);

    assert.equal(response.statusCode, 503);
    assert.equal(response.json().message, "database is unavailable");
  });

  test("GET /health answers 503", async () => {
    const response = await app.inject("/health");

    assert.equal(response.statusCode, 503);
  });

  test("a post succeeds once the database accepts connections again", async () => {
    await postBody(VALID_BODY);
    await database.allowConnections();

    const response = await postBody(VALID_BODY);

    assert.equal(response.statusCode, 200);
  });
});

describe("privacy", () => {
  test("the schema has columns only for a date, a key and a total", async () => {
    const columns = await database.queryRows(`
      SELECT column_name AS name, data_type AS type FROM information_schema.columns
      WHERE table_schema = 'public' AND table_name <> 'migrations' ORDER BY ordinal_position`);

    assert.deepEqual(columns, [
      { name: "period_start", type: "date" },
      { name: "counter_key", type: "text" },
      { name: "total", type: "bigint" },
    ]);
  });

  for (const headerName of ["set-cookie", "access-control-allow-origin"]) {
    test(`a response has no ${headerName} header`, async () => {
      const response = await postBody(VALID_BODY, { headers: { origin: "http://localhost:8081" } });

      assert.equal(response.headers[headerName], undefined);
    });
  }
});
