import { createContext, use } from 'react';

/** `{ services, store, overlayStore }`, constant for the life of the app. */
export const AppContext = createContext(null);

export function useServices() {
  return use(AppContext).services;
}

export function useStoreApi() {
  return use(AppContext).store;
}

export function useActions() {
  return use(AppContext).store.actions;
}

export function useOverlays() {
  return use(AppContext).overlayStore.actions;
}
