import { useEffect, useState } from 'react';

/** True once `condition` has held for `delayMs` without a break. */
export function useHasLasted(condition, delayMs) {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, delayMs]);
  return condition && hasLasted;
}
