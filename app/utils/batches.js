/** Splits `values` into consecutive arrays of at most `batchSize` values. */
export function splitIntoBatches(values, batchSize) {
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_, batchIndex) =>
    values.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

/** Runs `operation` on all `values` concurrently, and waits for every call even when some reject. */
export async function settleEach(values, operation) {
  const results = await Promise.allSettled(values.map((value) => operation(value)));
  return {
    succeededValues: values.filter((_, index) => results[index].status === "fulfilled"),
    errors: results.filter(({ status }) => status === "rejected").map(({ reason }) => reason),
  };
}
