import NetInfo from "@react-native-community/netinfo";

const REQUEST_TIMEOUT_MS = 15_000;

// The system's default values would disclose the OS version and the phone's languages.
const REQUEST_HEADERS = {
  "Accept-Language": "en",
  "Content-Type": "application/json",
  "User-Agent": "Glowbug",
};

/** The app's only network access. `usageUrl` is the server's base URL, if the build has one. */
export function createUsageService(usageUrl) {
  return {
    isAvailable: Boolean(usageUrl),
    createClient: () => createUsageClient(`${usageUrl.replace(/\/$/, "")}/v1/counts`),
  };
}

function createUsageClient(endpointUrl) {
  const shutdownController = new AbortController();

  // By default, NetInfo on iOS polls a Google server from its first use until the app exits.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOnline() {
      const { isConnected } = await NetInfo.fetch();
      return isConnected === true;
    },

    async postCounts({ periodStart, counts }) {
      const response = await fetch(endpointUrl, {
        method: "POST",
        headers: REQUEST_HEADERS,
        body: JSON.stringify({ periodStart, counts }),
        credentials: "omit",
        redirect: "error",
        signal: AbortSignal.any([
          shutdownController.signal,
          AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        ]),
      });
      return { statusCode: response.status };
    },

    shutDown() {
      shutdownController.abort();
    },
  };
}
