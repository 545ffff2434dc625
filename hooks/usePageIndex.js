import { useEffect, useState } from 'react';

const PAGE_INTERVAL_MS = 8000;

/** The index of the page to show. It advances by itself while there is more than one page. */
export function usePageIndex(pageCount) {
  const [turnCount, setTurnCount] = useState(0);
  const hasPages = pageCount > 1;
  useEffect(() => {
    if (!hasPages) {
      return undefined;
    }
    const intervalId = setInterval(() => setTurnCount((count) => count + 1), PAGE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasPages]);
  return hasPages ? turnCount % pageCount : 0;
}
