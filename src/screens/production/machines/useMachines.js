import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { groupBy } from '../../../../domain/collections';
import { LIMITS } from '../../../../domain/limits';
import { afterTaps } from '../../../../domain/machines/board';
import { serverNow } from '../../../api/serverClock';
import { usePages } from '../../../hooks/useRead';
import { useOutbox } from '../../../stores/outbox';
import { isTap } from '../../../api/stopTaps';

/** Other phones log stops too. */
export const LIVE = { refetchInterval: 20_000 };

export const useReasons = () =>
  usePages('/downtime-reasons', { archived: false, limit: LIMITS.pageSize }).items ?? [];

/** The read of every machine, as it stands after this phone's unsent taps. A machine lists its own as `taps`. */
export function useMachines() {
  const pages = usePages('/machines', { limit: LIMITS.pageSize }, LIVE);
  const taps = useOutbox(useShallow(({ items }) => items.filter(isTap)));
  const { items: known, staleSince, loadMore } = pages;
  // Read now, so that the reasons are on the phone by the time there is no signal.
  useReasons();
  useEffect(() => {
    if (!staleSince) loadMore();
  });

  const items = useMemo(() => {
    if (!known) return undefined;
    const waiting = taps.filter(({ refusal }) => !refusal).map(({ stop }) => stop);
    const over = staleSince
      ? known.flatMap(({ stops }) => stops).filter(({ end }) => Date.parse(end) < serverNow())
      : [];
    const tapsOf = groupBy(taps, ({ stop }) => stop.machineId);
    return afterTaps(known, [...over, ...waiting]).map((machine) =>
      tapsOf.has(machine.id) ? { ...machine, taps: tapsOf.get(machine.id) } : machine,
    );
  }, [known, taps, staleSince]);
  return { ...pages, items };
}
