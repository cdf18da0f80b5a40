import * as v from "valibot";
import { MAX_FAILED_ATTEMPTS } from "../utils/gateRules";
import { createRecordRepository } from "./recordRepository";

const EMPTY_RECORD = { failedAttemptCount: 0, pin: null, pinResetRequestedAt: null };

// With the fallbacks, an invalid value in another field does not discard the PIN.
const gateSchema = v.object({
  failedAttemptCount: v.fallback(
    v.pipe(v.number(), v.integer(), v.minValue(0), v.ltValue(MAX_FAILED_ATTEMPTS)),
    0,
  ),
  pin: v.nullable(v.object({ salt: v.string(), hash: v.string() })),
  pinResetRequestedAt: v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null),
});

export function createGateRepository(keyValueStore) {
  const repository = createRecordRepository({ keyValueStore, key: "gate", schema: gateSchema });

  return {
    /** Rejects on a storage error, because an unread record may hold a PIN. */
    read: async () => (await repository.readOrReject()) ?? EMPTY_RECORD,
    write: repository.write,
  };
}
