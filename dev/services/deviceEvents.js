import { create } from "zustand";

/** Records the effects that leave the app: haptics, speech, mail, sharing and library saves. */
export const useDeviceEvents = create(() => ({ events: [] }));

export function recordDeviceEvent(type, detail) {
  useDeviceEvents.setState(({ events }) => ({
    events: [...events, { id: events.length, type, detail }],
  }));
}

/** Returns the detail text of each event of `type`, oldest first. */
export function getDeviceEvents(type) {
  const { events } = useDeviceEvents.getState();
  return events.filter((event) => event.type === type).map((event) => event.detail);
}
