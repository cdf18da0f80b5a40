import { createContext, use } from "react";
import { useStore } from "zustand";

/** Holds `{ services, stores }`. The entry point chooses the services. */
export const AppContext = createContext(null);

export const useServices = () => use(AppContext).services;
export const useStores = () => use(AppContext).stores;

export const useExportStore = (selector) => useStore(useStores().export, selector);
export const useGateStore = (selector) => useStore(useStores().gate, selector);
export const useHuntStore = (selector) => useStore(useStores().hunt, selector);
export const useMediaStore = (selector) => useStore(useStores().media, selector);
export const useSettingsStore = (selector) => useStore(useStores().settings, selector);
export const useSpaceStore = (selector) => useStore(useStores().space, selector);
export const useTurnStore = (selector) => useStore(useStores().turn, selector);
export const useUsageStore = (selector) => useStore(useStores().usage, selector);
