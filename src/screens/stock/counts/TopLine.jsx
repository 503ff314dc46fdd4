import { useEffect, useLayoutEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../../components/States';
import { CurrentLine } from './CurrentLine';
import { useCounterState } from './useCount';

function NoLineLeft({ list, filter, showsFigures, onFound }) {
  const action = { label: 'Add found goods', onPress: onFound };
  if (!list.tally.all)
    return (
      <EmptyState
        icon="tray"
        title="The books hold nothing here"
        text="Add whatever you find."
        action={action}
      />
    );
  if (filter !== 'uncounted') return <EmptyState icon="check" tone="success" title={`No ${filter} lines`} />;
  const text = showsFigures
    ? 'Review the differences, then finalize.'
    : 'An admin reviews and finalizes a blind count.';
  return (
    <EmptyState icon="check-all" tone="success" title="Every line is counted" text={text} action={action} />
  );
}

/** The line to count, ready for its digits, or why there is none. It alone is drawn at once when the counter moves on. */
export function TopLine({ counter, takesFocus, showsFigures, onDetails, onFound }) {
  const { list, store } = counter;
  const { filter } = useCounterState(counter);
  const key = useStore(store, (state) => state.key);
  const line = list.line(key);
  const input = useRef(null);

  // A line looks uncounted until its entry is stored, so wait for that before starting on another.
  const isIdle = useStore(store, (state) => !line && !state.storing);
  const firstKey = isIdle ? list.after(null, filter)[0] : null;
  useLayoutEffect(() => {
    if (isIdle) counter.goTo(firstKey);
  }, [counter, isIdle, firstKey]);

  useEffect(() => {
    if (takesFocus && !input.current?.isFocused()) input.current?.focus();
  }, [key, takesFocus]);

  if (!line) return <NoLineLeft list={list} filter={filter} showsFigures={showsFigures} onFound={onFound} />;
  return <CurrentLine counter={counter} line={line} input={input} onDetails={onDetails} />;
}
