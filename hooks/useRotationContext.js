import { useState } from 'react';

import { useServices } from '../context/AppContext.js';

import { useAppStore } from './useAppStore.js';
import { useNow } from './useNow.js';

function useContextAt(now) {
  return useAppStore(({ contacts, groups }) => ({ now, contacts, groups }));
}

/** The `context` that the rotation's read-only functions take. */
export function useRotationContext() {
  return useContextAt(useNow());
}

/** The same at the time of mounting, so that a sheet's choices do not change under the thumb. */
export function useFrozenRotationContext() {
  const { clock } = useServices();
  const [now] = useState(clock.getTime);
  return useContextAt(now);
}
