import { useEffect, useReducer } from 'react';

/** For a component that shows the passing of time. With no `periodMs` it rests. */
export function useRedrawEvery(periodMs) {
  const [, redraw] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    if (!periodMs) return;
    const timer = setInterval(redraw, periodMs);
    return () => clearInterval(timer);
  }, [periodMs]);
}
