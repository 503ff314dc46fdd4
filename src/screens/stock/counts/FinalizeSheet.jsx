import { stockCount } from '../../../../domain/counts/stockCount';
import { counted } from '../../../../domain/words';
import { refreshReads } from '../../../api/queries';
import { ActionSheet } from '../../../components/document/ActionSheet';
import { flashError } from '../../../components/Flashes';
import { DateField, SegmentsField } from '../../../components/form/Fields';

const UNCOUNTED = [
  { value: 'keep', label: 'Keep as they are' },
  { value: 'zero', label: 'Set to zero' },
];

const finalize = {
  done: 'finalized',
  initial: (_count, today) => ({ date: today, uncounted: 'keep' }),
  explain: ({ warehouseName }) =>
    `Any differences in ${warehouseName} post as one adjustment, which cannot be reversed.`,
  Fields: ({ document: { uncountedLines } }) => (
    <>
      {uncountedLines > 0 && (
        <SegmentsField
          name="uncounted"
          label={`${counted(uncountedLines, 'line')} not counted`}
          options={UNCOUNTED}
        />
      )}
      <DateField name="date" label="Date" required hint="Today, or back to the day of counting." />
    </>
  ),
};

const type = { ...stockCount, actions: { finalize } };

/** Finalizes the version that was reviewed. A figure that has arrived since sends the person back to look at it. */
export function FinalizeSheet({ count, review: { version, totals }, onClose, onDone }) {
  function reviewAgain({ code }) {
    if (code !== 'stale_version') return;
    onClose();
    refreshReads();
    flashError({ message: 'More figures have arrived. Look again, then finalize.' });
  }
  const document = { ...count, ...totals, version };
  return (
    <ActionSheet
      action="finalize"
      type={type}
      document={document}
      onClose={onClose}
      onDone={onDone}
      onRefused={reviewAgain}
    />
  );
}
