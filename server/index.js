import { createApp } from "./app.js";
import { readConfig } from "./config.js";
import { applyMigrations } from "./database.js";

async function startServer({ databaseUrl, host, port, maxRequestsPerMinute }) {
  await applyMigrations(databaseUrl);

  const app = createApp({ databaseUrl, maxRequestsPerMinute });
  const url = await app.listen({ host, port });

  // The process exits once the requests in progress have finished and the pool has closed.
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => app.close());
  }
  console.log(`Usage server listening on ${url}`);
}

try {
  await startServer(readConfig(process.env));
} catch (error) {
  console.error(`Usage server did not start: ${error.message}`);
  process.exitCode = 1;
}
