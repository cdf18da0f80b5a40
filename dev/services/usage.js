import { createUsageService } from "../../app/services/usageClient";
import { getScenario } from "../scenario/scenarioStore";

export function createUsage() {
  const { usageUrl = process.env.EXPO_PUBLIC_USAGE_URL } = getScenario();
  const usage = createUsageService(usageUrl === "none" ? undefined : usageUrl);

  return {
    ...usage,
    createClient: () => ({ ...usage.createClient(), isOnline: async () => !getScenario().offline }),
  };
}
