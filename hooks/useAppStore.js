import { use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AppContext, useStoreApi } from '../context/AppContext.js';
import { selectPlayerNames } from '../domain/selectors/players.js';

/** Subscribes to `selector(state)`. An array or object result is compared shallowly. */
export function useAppStore(selector) {
  return useStore(useStoreApi(), useShallow(selector));
}

/** Subscribes to `selector(data, state)`, where `data` is the open session. */
export function useSession(selector) {
  return useAppStore((state) => selector(state.openSession, state));
}

export function useIsReadOnly() {
  return useSession((data) => data.session.status === 'archived');
}

export function usePlayerNames(playerIds) {
  return useSession((data, { contacts }) => {
    const namesById = selectPlayerNames(data, contacts);
    return playerIds.map((playerId) => namesById.get(playerId));
  });
}

export function useOverlayStore(selector) {
  return useStore(use(AppContext).overlayStore, selector);
}
