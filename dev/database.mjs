// The login that createDatabase.sql creates. It is for development and tests only.
const DEVELOPMENT_DATABASE_URL = "postgres://glowbug:glowbug@127.0.0.1:5432/glowbug";

/** Returns the PostgreSQL address for the preview, the server's tests and its benchmark. */
export function getDatabaseUrl() {
  return process.env.DATABASE_URL || DEVELOPMENT_DATABASE_URL;
}
