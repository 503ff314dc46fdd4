import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../hooks/useCompany';
import { RefusedEntries } from './RefusedEntries';

/** What the counter must not overlook: a scan that led nowhere, a mode that is on, entries that were refused. */
export function CountingNotices({ count, counter, onFound }) {
  const format = useFormat();
  const [unknownCode, addsOne, paperTime] = useStore(
    counter.store,
    useShallow((state) => [state.unknownCode, state.addsOne, state.paperTime]),
  );
  const stop = (mode) => ({
    label: 'Stop',
    onPress: () => counter.settle() && counter.set({ [mode]: null }),
  });
  return (
    <>
      {unknownCode ? (
        <Notice tone="warning" action={{ label: 'Add', onPress: () => onFound(unknownCode) }}>
          {`${unknownCode} is not on this count’s list.`}
        </Notice>
      ) : null}
      {addsOne && (
        <Notice icon="barcode-scan" action={stop('addsOne')}>
          Each scan adds one.
        </Notice>
      )}
      {paperTime ? (
        <Notice icon="clipboard-text-clock-outline" action={stop('paperTime')}>
          {`From paper counted ${format.dateTime(paperTime)}.`}
        </Notice>
      ) : null}
      <RefusedEntries countId={count.id} />
    </>
  );
}
