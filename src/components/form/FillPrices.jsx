import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { pricesOn } from '../../../domain/masters/priceList';
import { counted, listed } from '../../../domain/words';
import { useFormat, useToday } from '../../hooks/useCompany';
import { Button } from '../Button';
import { RecordPicker } from '../list/RecordPicker';
import { Notice } from '../Notice';

const MOST_NAMED = 3;

/** Fills the `price` of the form's `lines` from a price list, as of its `date`. A line with no price there keeps its own. */
export function FillPrices() {
  const { getValues, setValue, clearErrors } = useFormContext();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const hasLines = useWatch({ name: 'lines', compute: (lines) => lines?.length > 0 });

  function fill(list) {
    const lines = getValues('lines');
    const day = getValues('date') || today;
    const priceOf = pricesOn(list, day);
    const missing = lines
      .filter((line) => !priceOf(line))
      .map((line) => `${line.productName} (${line.unitCode})`);
    setValue(
      'lines',
      lines.map((line) => ({ ...line, price: priceOf(line) ?? line.price })),
    );
    clearErrors('lines');
    const filled = `${counted(lines.length - missing.length, 'price')} filled from ${list.name}.`;
    setOutcome(
      missing.length
        ? {
            tone: 'warning',
            text: `${filled} On ${format.date(day)} it has none for ${listed(missing, MOST_NAMED)}.`,
          }
        : { tone: 'success', text: filled },
    );
  }

  if (!hasLines) return null;
  return (
    <>
      <Button icon="tag-outline" label="Fill prices from a list" onPress={() => setPicking(true)} />
      {outcome && <Notice tone={outcome.tone}>{outcome.text}</Notice>}
      {picking && (
        <RecordPicker
          entity="price-lists"
          title="Price list"
          onPick={fill}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
