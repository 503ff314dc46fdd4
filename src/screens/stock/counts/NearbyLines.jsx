import { LINE_FILTERS } from '../../../../domain/counts/lineList';
import { capitalized } from '../../../../domain/words';
import { Chips } from '../../../components/Chips';
import { Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { SPACE } from '../../../theme/tokens';
import { LineRow } from './LineRow';
import { useCounterState } from './useCount';

const LINES_AHEAD = 4;

export const filterOptions = (tally, showsFigures, format) =>
  Object.keys(LINE_FILTERS)
    .filter((value) => showsFigures || value !== 'different')
    .map((value) => ({ value, label: `${capitalized(value)} ${format.count(tally[value])}` }));

const Group = ({ title, keys, counter }) =>
  keys.length > 0 && (
    <Stack>
      <Text size={12} tone="muted" bold style={{ paddingBottom: SPACE.xs }}>
        {title}
      </Text>
      {keys.map((key) => (
        <LineRow key={key} line={counter.list.line(key)} onPick={counter.goTo} />
      ))}
    </Stack>
  );

/** The line just counted, for a quick correction, and the next few of those that the filter walks through. */
export function NearbyLines({ counter, showsFigures }) {
  const { list } = counter;
  const { key: currentKey, lastKey, filter } = useCounterState(counter);
  const options = filterOptions(list.tally, showsFigures, useFormat());
  return (
    <>
      <Group
        title="Just counted"
        keys={lastKey !== currentKey && list.line(lastKey) ? [lastKey] : []}
        counter={counter}
      />
      <Chips options={options} value={filter} onChange={counter.walk} />
      <Group title="Up next" keys={list.after(currentKey, filter, LINES_AHEAD)} counter={counter} />
    </>
  );
}
