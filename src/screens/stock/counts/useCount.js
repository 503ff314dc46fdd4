import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { indexBy } from '../../../../domain/collections';
import { countCopyQuery } from '../../../api/countCopy';
import { useFormat } from '../../../hooks/useCompany';
import { useOutbox } from '../../../stores/outbox';
import { Counter } from './counter';

const POLL_MS = 3000;

const NO_NEWS = () => () => {};

/** This phone's entries for a count that the server does not have. */
export function useUnsentEntries(countId) {
  const items = useOutbox((outbox) => outbox.items);
  return useMemo(() => {
    const own = items.filter((item) => item.countId === countId);
    return { waiting: own.filter((item) => !item.refusal), refused: own.filter((item) => item.refusal) };
  }, [items, countId]);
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
  useSyncExternalStore(copy?.subscribe ?? NO_NEWS, () => copy?.edition);

  const { waiting } = useUnsentEntries(id);
  useMemo(() => copy?.list.overlay(indexBy(waiting, (item) => item.place)), [copy, waiting]);

  const data = counter && !(error?.status < 500) ? copy.count : undefined;
  return { data, error, refetch, staleSince: data && error ? copy.savedAt : null, counter };
}
