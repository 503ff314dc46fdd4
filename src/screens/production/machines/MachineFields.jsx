import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { shiftDay } from '../../../../domain/dates';
import { oldestFirst, shiftsOf } from '../../../../domain/machines/workingHours';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DateField, SwitchField, TextField } from '../../../components/form/Fields';
import { FieldScope, useFormValue } from '../../../components/form/scope';
import { Notice } from '../../../components/Notice';
import { useToday } from '../../../hooks/useCompany';
import { DAY_SHIFT, ShiftsField } from './ShiftsField';
import { WeekSummary } from './WeekSummary';

/** Hours that are already in force open only on request, since changing them changes past figures. */
function Schedule({ schedule, isInForce, onRemove }) {
  const [isOpen, setOpen] = useState(!isInForce);
  if (!isOpen) {
    return (
      <Card
        title="Working hours"
        aside={<Button kind="plain" label="Correct" onPress={() => setOpen(true)} />}
      >
        <WeekSummary {...schedule} />
      </Card>
    );
  }
  return (
    <Card
      title="Working hours"
      aside={
        <IconButton icon="trash-can-outline" tone="danger" label="Remove these hours" onPress={onRemove} />
      }
    >
      {isInForce && <Notice tone="warning">A correction changes the figures from this date on.</Notice>}
      <DateField
        name="validFrom"
        label="Apply from"
        required
        hint="Figures before this day stay as they were"
      />
      <ShiftsField />
    </Card>
  );
}

function Schedules({ saved = [] }) {
  const today = useToday();
  const { fields, append, remove } = useFieldArray({ name: 'schedules' });
  const latest = oldestFirst(useFormValue('schedules') ?? []).pop();
  const errors = useFormState().errors.schedules;
  const error = errors?.message ?? errors?.root?.message;
  const add = () =>
    append(
      {
        validFrom: latest?.validFrom >= today ? shiftDay(latest.validFrom, 1) : today,
        shifts: latest?.shifts ?? shiftsOf([DAY_SHIFT]),
      },
      { shouldFocus: false },
    );
  const isInForce = ({ validFrom }) =>
    validFrom < today && saved.some((each) => each.validFrom === validFrom);
  return (
    <>
      {!fields.length && (
        <Notice icon="hours-24">With no working hours, it counts as working round the clock.</Notice>
      )}
      {fields.map(({ id, ...schedule }, index) => (
        <FieldScope key={id} value={`schedules.${index}.`}>
          <Schedule schedule={schedule} isInForce={isInForce(schedule)} onRemove={() => remove(index)} />
        </FieldScope>
      ))}
      {error ? <Notice tone="danger">{error}</Notice> : null}
      <Button
        icon="clock-plus-outline"
        label={fields.length ? 'New hours from a date' : 'Set working hours'}
        onPress={add}
      />
    </>
  );
}

export const MachineFields = ({ record }) => (
  <>
    <Card title="Machine">
      <TextField name="name" label="Name" required />
      {record && (
        <SwitchField name="archived" label="Archived" hint="Leaves the board and keeps its history" />
      )}
    </Card>
    <Schedules saved={record?.schedules} />
  </>
);
