import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { BASE_UNIT, readTyped, unitsOf } from '../../../../domain/counts/keying';
import { isCounted } from '../../../../domain/counts/line';
import { dotted } from '../../../../domain/words';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { NumberInput } from '../../../components/form/Box';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { SPACE } from '../../../theme/tokens';
import { Progress, progressText } from './Progress';

/** The base unit's field stays in place from line to line, so the keyboard never closes. */
const Quantities = memo(function Quantities({ counter, line, input }) {
  const format = useFormat();
  const typed = useStore(counter.store, (state) => state.typed);
  const problem = useStore(counter.store, (state) => state.problem);
  const units = unitsOf(line);
  const total = units.length > 1 && readTyped(line, typed).qty;
  return (
    <>
      <Row wrap gap="m">
        {units.map(({ unitId, unitCode }) => (
          <Row key={unitId} style={styles.unit}>
            <Stack grow>
              <NumberInput
                ref={unitId === BASE_UNIT ? input : undefined}
                accessibilityLabel={unitId === BASE_UNIT ? 'Counted' : `Counted in ${unitCode}`}
                placeholder="Counted"
                value={typed[unitId]}
                error={problem}
                onChange={(text) => counter.type(unitId, text)}
                onSubmitEditing={() => counter.submit(unitId)}
                submitBehavior="submit"
                blurOnSubmit={false}
                selectTextOnFocus={false}
                autoComplete="off"
                maxLength={200}
                style={styles.input}
              />
            </Stack>
            <Text bold tone="muted" style={styles.unitCode}>
              {unitCode}
            </Text>
          </Row>
        ))}
      </Row>
      {units.length > 1 && (
        <Text size={14} tone="muted">
          {dotted(
            total && `Together ${format.qty(total, line.productUnit)}`,
            ...line.conversions.map(
              (unit) => `1 ${unit.unitCode} = ${format.qty(unit.factorToBase, line.productUnit)}`,
            ),
          )}
        </Text>
      )}
      {problem ? (
        <Text size={14} tone="danger" accessibilityRole="alert">
          {problem}
        </Text>
      ) : null}
    </>
  );
});

const DetailsButton = memo(({ onPress }) => (
  <IconButton icon="note-edit-outline" label="Note and history" onPress={onPress} />
));

function Standing({ line, onDetails }) {
  const format = useFormat();
  if (line.state === 'conflict') {
    return (
      <Notice tone="danger" action={{ label: 'Resolve', onPress: onDetails }}>
        The counters disagree.
      </Notice>
    );
  }
  if (line.state === 'recount') return <Notice tone="warning">Count this line again.</Notice>;
  if (!isCounted(line)) return null;
  const by = line.unsent ? 'on this phone' : `by ${line.countedByEmail}`;
  return <Notice tone="success">{`Counted ${format.qty(line.countedQty, line.productUnit)} ${by}`}</Notice>;
}

export function CurrentLine({ counter, line, input, onDetails }) {
  const format = useFormat();
  const shelf = counter.list.shelves.get(line.shelfId);
  return (
    <Card style={styles.card} role="group" accessibilityLabel="Line to count">
      <Row>
        <Text bold tone="action" grow>
          Shelf {line.shelfCode}
        </Text>
        <Text size={14} tone="muted" figure>
          {progressText(shelf, format)}
        </Text>
      </Row>
      <Progress tally={shelf} />
      <Row>
        <Stack grow accessibilityLiveRegion="polite">
          <Text size={20} bold accessibilityRole="header">
            {line.productName}
          </Text>
          <Text size={14} tone="muted">
            {dotted(
              line.productCode,
              line.bookQty && `Expected ${format.qty(line.bookQty, line.productUnit)}`,
            )}
          </Text>
        </Stack>
        <DetailsButton onPress={onDetails} />
      </Row>
      <Quantities counter={counter} line={line} input={input} />
      <Standing line={line} onDetails={onDetails} />
      {line.note ? <Notice icon="note-text-outline">{line.note}</Notice> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  unit: { flexGrow: 1, flexBasis: 120 },
  unitCode: { maxWidth: '45%' },
  input: { fontSize: 20 },
});
