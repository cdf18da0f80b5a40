import pLimit from "p-limit";
import { useState } from "react";

/** Returns `enqueue(task, ...args)`, which runs tasks one at a time, in call order. */
export function useSerialQueue() {
  const [enqueue] = useState(() => pLimit(1));
  return enqueue;
}
