import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfig } from "../config.js";

const DATABASE_URL = "postgres://user:secret@localhost/usage";

test("readConfig defaults to port 3000 on loopback", () => {
  const { host, port } = readConfig({ DATABASE_URL });

  assert.deepEqual({ host, port }, { host: "127.0.0.1", port: 3000 });
});

test("readConfig reads every variable", () => {
  const env = { DATABASE_URL, HOST: "0.0.0.0", PORT: "8080", MAX_REQUESTS_PER_MINUTE: "100" };

  assert.deepEqual(readConfig(env), {
    databaseUrl: DATABASE_URL,
    host: "0.0.0.0",
    port: 8080,
    maxRequestsPerMinute: 100,
  });
});

for (const [name, value] of [
  ["DATABASE_URL", "localhost:5432"],
  ["PORT", "http"],
  ["PORT", "80.5"],
  ["PORT", "65536"],
  ["MAX_REQUESTS_PER_MINUTE", "0"],
]) {
  test(`readConfig rejects ${name}=${value}`, () => {
    assert.throws(() => readConfig({ DATABASE_URL, [name]: value }), new RegExp(`${name} must be`));
  });
}
