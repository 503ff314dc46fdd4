import { useState } from 'react';
import { withWords } from '../../domain/search';

// A browser decides what was tapped a moment after the finger lifts.
const LIFT_MS = 150;

/**
 * Keeps a search's rows from moving under a tap. They narrow as soon as words are `typed`, stay while the answer is
 * awaited, and hold still in a view that is given `touchProps` for as long as it is touched.
 */
export function useSteadyRows(items, typed, isAnswered) {
  const [lastRead, setLastRead] = useState([]);
  if (items && items !== lastRead) setLastRead(items);
  const narrowed = isAnswered ? [] : withWords(lastRead, typed);
  const rows = isAnswered ? items : narrowed.length ? narrowed : undefined;

  const [held, setHeld] = useState();
  const letGo = () => setTimeout(() => setHeld(undefined), LIFT_MS);
  return {
    rows: held ?? rows,
    touchProps: { onTouchStart: () => setHeld(rows), onTouchEnd: letGo, onTouchCancel: letGo },
  };
}
