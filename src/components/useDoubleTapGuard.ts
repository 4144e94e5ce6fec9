import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** Returns a function that runs `action`, unless it ran one within the double-tap interval. */
export function useDoubleTapGuard(): (action: () => unknown) => void {
  const isLockedRef = useRef(false);
  return useCallback((action) => {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setTimeout(() => (isLockedRef.current = false), DOUBLE_TAP_INTERVAL_MS);
    action();
  }, []);
}
