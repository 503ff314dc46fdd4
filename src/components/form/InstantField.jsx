import { TZDate } from '@date-fns/tz';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { dayOf } from '../../../domain/dates';
import { instant } from '../../../domain/fields';
import { useCompany, useFormat, useToday } from '../../hooks/useCompany';
import { Row, Stack } from '../Layout';
import { DateBox } from './Box';
import { Labelled } from './Fields';
import { useField } from './scope';

// Half an entry must fail its schema rather than pass for an empty field.
const UNFINISHED = 'unfinished';

function instantOf({ day, time }, timeZone) {
  if (!day && !time) return null;
  const moment = +parse(`${day} ${time}`, 'yyyy-MM-dd HH:mm', TZDate.tz(timeZone));
  return instant.safeParse(new Date(moment).toJSON()).data ?? UNFINISHED;
}

/** A day and a time in the company's zone, held in the form as one ISO instant. */
export function InstantField({ name, label, clearable, ...labels }) {
  const { value, onChange, error } = useField(name);
  const { timeZone } = useCompany();
  const format = useFormat();
  const today = useToday();
  const [typed, setTyped] = useState({});
  const isUnfinished = value === UNFINISHED;
  const shown = isUnfinished ? typed : value ? { day: dayOf(value, timeZone), time: format.time(value) } : {};

  function change(parts) {
    setTyped(parts);
    onChange(instantOf(parts, timeZone));
  }
  return (
    <Labelled
      {...labels}
      label={label}
      error={error && isUnfinished ? 'Enter a date and a time' : error}
      onClear={clearable && value ? () => onChange(null) : undefined}
    >
      <Row wrap align="flex-start">
        <Stack style={{ flexGrow: 3 }}>
          <DateBox
            label={`${label} date`}
            value={shown.day}
            error={error}
            onChange={(day) => change({ ...shown, day })}
          />
        </Stack>
        <Stack style={{ flexGrow: 2 }}>
          <DateBox
            mode="time"
            label={`${label} time`}
            value={shown.time}
            error={error}
            onChange={(time) => change({ day: shown.day || today, time })}
          />
        </Stack>
      </Row>
    </Labelled>
  );
}
