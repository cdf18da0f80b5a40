/** Calls `task(nativeObject)`, then frees the object's memory without waiting for a collection. */
export async function runThenRelease(nativeObject, task) {
  try {
    return await task(nativeObject);
  } finally {
    nativeObject.release();
  }
}
