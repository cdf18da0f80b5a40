import { createHash } from "node:crypto";

export const TEST_PIN = "0482";

/** Returns a stored `gate` record whose PIN is TEST_PIN. */
export function createPinRecord(overrides) {
  const salt = "test-salt";
  const hash = createHash("sha256").update(`${salt}:${TEST_PIN}`).digest("hex");
  return { failedAttemptCount: 0, pin: { salt, hash }, pinResetRequestedAt: null, ...overrides };
}
