import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { startTransition, useEffect, useReducer, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { countCopyQuery } from '../../../api/countCopy';
import { useFormat } from '../../../hooks/useCompany';
import { useOutbox } from '../../../stores/outbox';
import { Counter } from './counter';

const POLL_MS = 3000;
const REDRAW_AFTER_MS = 120;

const NO_SUBSCRIPTION = () => () => {};

/** This phone's entries for a count that the server does not have: those that wait, or those that it refused. */
export const useUnsentEntries = (countId, { areRefused = false } = {}) =>
  useOutbox(
    useShallow(({ items }) =>
      items.filter((item) => item.countId === countId && Boolean(item.refusal) === areRefused),
    ),
  );

/**
 * Draws a part of the screen again soon after the lines change or the counter moves on, so that the next line never
 * waits for it. Gives the counter's state.
 */
export function useCounterState({ copy, store }) {
  const [, redraw] = useReducer((edition) => edition + 1, 0);
  useEffect(() => {
    let timer;
    function redrawSoon() {
      timer ??= setTimeout(() => {
        timer = null;
        startTransition(redraw);
      }, REDRAW_AFTER_MS);
    }
    const stops = [
      copy.subscribe(redrawSoon),
      store.subscribe(
        (state, before) => (state.key !== before.key || state.filter !== before.filter) && redrawSoon(),
      ),
      () => clearTimeout(timer),
    ];
    redrawSoon();
    return () => stops.forEach((stop) => stop());
  }, [copy, store]);
  return store.getState();
}

/** A count that keeps itself up to date, as a read whose `data` is its header, with this person's `counter`. */
export function useCount(id) {
  const format = useFormat();
  const { data: copy } = useQuery(countCopyQuery(id));
  const { data: counter } = useQuery({
    queryKey: ['counter', copy?.cacheKey],
    queryFn: () => Counter.resume(copy, format),
    enabled: Boolean(copy),
    staleTime: Infinity,
    gcTime: 0,
  });
  const { error, refetch } = useQuery({
    queryKey: ['read', copy?.cacheKey],
    queryFn: () => copy.refresh(),
    enabled: Boolean(copy),
    subscribed: useIsFocused(),
    refetchInterval: () => copy?.count?.status === 'open' && POLL_MS,
  });
  useSyncExternalStore(copy?.subscribe ?? NO_SUBSCRIPTION, () => copy?.count?.status);
  useEffect(() => {
    copy?.showUnsent(useOutbox.getState());
    return copy && useOutbox.subscribe(copy.showUnsent);
  }, [copy]);

  const data = counter && !(error?.status < 500) ? copy.count : undefined;
  return { data, error, refetch, staleSince: data && error ? copy.savedAt : null, counter };
}
