import { useEffect, useState } from 'react';

const DOUBLE_TAP_WINDOW_MS = 400;

/** Boolean state that returns to false once the second tap of a double tap can no longer arrive. */
export function useDoubleTapLock(
  isInitiallyLocked = false,
): [boolean, (isLocked: boolean) => void] {
  const [isLocked, setIsLocked] = useState(isInitiallyLocked);
  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  return [isLocked, setIsLocked];
}
