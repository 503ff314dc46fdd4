import { useEffect, useState } from 'react';
import { ENTITIES, REFERENCES } from '../../../domain/references';
import { useWarehouses } from '../../hooks/useWarehouses';
import { RecordPicker } from '../list/RecordPicker';
import { ChoiceBox } from './Box';
import { Labelled, SelectField } from './Fields';
import { useField, useSetValues, useValue } from './scope';

/** The names that go beside a reference, as the server would give them, so that an unsent draft shows them too. */
export function namesFor(field, record) {
  const { entity, nameKeys } = REFERENCES.get(field);
  const labelOf = (label) => (label === 'unit' ? record?.baseUnitCode : record?.[label]) ?? null;
  return Object.fromEntries(ENTITIES[entity].labels.map((label, index) => [nameKeys[index], labelOf(label)]));
}

/** Chooses a record by search. The field's name says from which list; `filter` narrows it. */
export function ReferenceField({ name, filter, canAdd, placeholder, onPick, ...labels }) {
  const { entity, nameKeys } = REFERENCES.get(name);
  const { value, onChange, error } = useField(name);
  const shown = useValue(nameKeys[0]);
  const setValues = useSetValues();
  const [open, setOpen] = useState(false);

  function pick(record) {
    onChange(record?.id ?? null);
    setValues(namesFor(name, record));
    onPick?.(record);
  }
  return (
    <Labelled {...labels} error={error} onClear={value && !labels.required ? () => pick(null) : undefined}>
      <ChoiceBox
        placeholder={placeholder}
        error={error}
        text={value ? shown : undefined}
        icon="magnify"
        accessibilityLabel={labels.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <RecordPicker
          entity={entity}
          filter={filter}
          canAdd={canAdd}
          title={labels.label}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

/** A company with one warehouse is never asked which. */
export function WarehouseField({ name = 'warehouseId', label = 'Warehouse', ...props }) {
  const { options } = useWarehouses();
  const setValues = useSetValues();
  const namesOf = (id) => namesFor(name, { name: options.find((option) => option.value === id)?.label });
  const only = !useValue(name) && options.length === 1 && options[0].value;
  useEffect(() => {
    if (only) setValues({ [name]: only, ...namesOf(only) });
  });
  return (
    <SelectField
      required
      {...props}
      name={name}
      label={label}
      options={options}
      onPick={(id) => setValues(namesOf(id))}
    />
  );
}
