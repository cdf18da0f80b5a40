import { getScenario, subscribeToParameter } from "../scenario/scenarioStore";

export const orientation = {
  subscribe(listener) {
    listener(getScenario().rotation);
    return subscribeToParameter("rotation", listener);
  },
};
