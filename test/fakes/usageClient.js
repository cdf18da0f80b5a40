const REQUEST_TIMEOUT_MS = 15_000;

/**
 * In-memory usage service. `posts` holds the body of every request. Controls:
 * - `setOnline(isOnline)`
 * - `setResponse(response)`: a status code (200 by default), "refusal", "timeout" (rejects after
 *   15 s) or "pending" (stays open until `resolvePendingRequest(statusCode)`)
 * - `getActiveClientCount()`: the clients that were created and not shut down
 */
export function createFakeUsageService({ isAvailable = true } = {}) {
  const posts = [];
  const activeClients = new Set();
  let isOnline = true;
  let response = 200;
  let openRequest = null;

  async function postCounts(body) {
    posts.push(body);
    if (!isOnline || response === "refusal") {
      throw new Error("postCounts: connection refused");
    }
    if (typeof response === "number") {
      return { statusCode: response };
    }
    return new Promise((resolve, reject) => {
      openRequest = { resolve, reject };
      if (response === "timeout") {
        const error = new Error(`postCounts: no response in ${REQUEST_TIMEOUT_MS} ms`);
        openRequest.timeoutId = setTimeout(() => reject(error), REQUEST_TIMEOUT_MS);
      }
    });
  }

  function createClient() {
    const client = {
      isOnline: async () => isOnline,
      postCounts,
      shutDown() {
        activeClients.delete(client);
        clearTimeout(openRequest?.timeoutId);
        openRequest?.reject(new Error("postCounts: request aborted"));
      },
    };
    activeClients.add(client);
    return client;
  }

  return {
    isAvailable,
    createClient: jest.fn(createClient),
    posts,
    getActiveClientCount: () => activeClients.size,
    setOnline(value) {
      isOnline = value;
    },
    setResponse(value) {
      response = value;
    },
    resolvePendingRequest(statusCode) {
      openRequest.resolve({ statusCode });
    },
  };
}
