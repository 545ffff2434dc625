import { useEffect } from 'react';

import { useServices } from '../context/AppContext.js';

/** Keeps the screen on while `isActive`. Each caller passes its own `tag`. */
export function useKeepAwake(tag, isActive) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [keepAwake, tag, isActive]);
}
