import { useState } from 'react';
import { DAY_NAMES, daysText, shiftText } from '../../../../domain/machines/wording';
import { patternsOf, shiftsOf, WEEKDAYS } from '../../../../domain/machines/workingHours';
import { Button, IconButton } from '../../../components/Button';
import { DateBox } from '../../../components/form/Box';
import { useField } from '../../../components/form/scope';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../theme/styles';
import { RADIUS, SPACE } from '../../../theme/tokens';

export const DAY_SHIFT = { days: [1, 2, 3, 4, 5], start: '08:00', end: '16:00' };

function Days({ days, onChange }) {
  const styles = useStyles();
  return (
    <Row gap={null} style={styles.days}>
      {WEEKDAYS.map((day) => {
        const checked = days.includes(day);
        return (
          <Tappable
            key={day}
            accessibilityRole="checkbox"
            accessibilityLabel={DAY_NAMES[day - 1]}
            aria-checked={checked}
            onPress={() =>
              onChange(WEEKDAYS.filter((each) => (each === day ? !checked : days.includes(each))))
            }
            style={[styles.day, checked && styles.checked]}
          >
            <Text size={14} bold center tone={checked ? 'onAction' : 'muted'}>
              {DAY_NAMES[day - 1].slice(0, 2)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

function Shift({ pattern, onChange, onRemove }) {
  const { days, start, end } = pattern;
  const problem = (!days.length && 'Choose its days') || (!(start && end) && 'Enter both times');
  const timeBox = (key) => (
    <Stack grow>
      <DateBox
        mode="time"
        label={`Shift ${key}`}
        value={pattern[key]}
        error={!pattern[key]}
        onChange={(time) => onChange({ ...pattern, [key]: time })}
      />
    </Stack>
  );
  return (
    <Stack gap="s" style={useStyles().shift}>
      <Row>
        <Text size={14} bold grow tone={problem ? 'danger' : 'text'}>
          {problem || `${daysText(days)}, ${shiftText(pattern).toLowerCase()}`}
        </Text>
        <IconButton icon="close" tone="muted" label="Remove shift" onPress={onRemove} />
      </Row>
      <Days days={days} onChange={(chosen) => onChange({ ...pattern, days: chosen })} />
      <Row>
        {timeBox('start')}
        {timeBox('end')}
      </Row>
    </Stack>
  );
}

/** Edits a week's `shifts`, each as a pair of times and the days on which it is worked. */
export function ShiftsField() {
  const { value, onChange, error } = useField('shifts');
  const [typed, setTyped] = useState([]);
  // Shifts are regrouped only when the form changes them, so that two do not merge in the middle of an edit.
  const patterns = JSON.stringify(shiftsOf(typed)) === JSON.stringify(value) ? typed : patternsOf(value);

  function change(changed) {
    setTyped(changed);
    onChange(shiftsOf(changed));
  }
  const last = patterns[patterns.length - 1];
  return (
    <>
      {patterns.map((pattern, index) => (
        <Shift
          key={index}
          pattern={pattern}
          onChange={(changed) => change(patterns.map((each, at) => (at === index ? changed : each)))}
          onRemove={() => change(patterns.filter((_, at) => at !== index))}
        />
      ))}
      {error ? <Notice tone="danger">{error}</Notice> : null}
      <Button
        icon="plus"
        label="Add a shift"
        onPress={() => change([...patterns, last ? { ...last, start: last.end, end: '' } : DAY_SHIFT])}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  shift: { borderTopWidth: 1, borderColor: colors.line, paddingTop: SPACE.xs },
  // Into the card's padding, which makes each of the seven 44 points wide on a small phone.
  days: { marginHorizontal: -6 },
  day: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.mutedTint,
  },
  checked: { backgroundColor: colors.action },
}));
