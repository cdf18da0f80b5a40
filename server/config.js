/** Reads the server's settings from the environment. Throws for a missing or invalid value. */
export function readConfig(env) {
  if (!/^postgres(ql)?:\/\//.test(env.DATABASE_URL ?? "")) {
    // The value is left out of the message because it can contain a password.
    throw new Error("DATABASE_URL must be set to postgres://user:password@host:port/database");
  }

  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST || "127.0.0.1",
    port: readInteger(env, "PORT", { min: 0, max: 65_535 }) ?? 3000,
    maxRequestsPerMinute: readInteger(env, "MAX_REQUESTS_PER_MINUTE", { min: 1, max: 10_000_000 }),
  };
}

function readInteger(env, name, { min, max }) {
  const text = env[name];
  if (!text) return undefined;

  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new RangeError(`${name} must be an integer from ${min} to ${max}, received "${text}"`);
  }
  return value;
}
