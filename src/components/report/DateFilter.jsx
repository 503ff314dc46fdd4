import { useState } from 'react';
import { date } from '../../../domain/fields';
import { DateBox } from '../form/Box';
import { Labelled } from '../form/Fields';
import { Row, Stack } from '../Layout';
import { Select } from '../Select';

export const DATE_LABELS = { from: 'From', to: 'To', asOf: 'As of' };

const OTHER = 'Other dates';

/** Filters side by side, as many as fit. */
export const FilterRow = (props) => <Row wrap align="flex-end" {...props} />;

// Wide enough for "All warehouses" on one line, unless another `text` is given.
export const Filter = ({ text, children }) => (
  <Stack style={{ flexGrow: 1, flexBasis: text ? 56 + 8 * text.length : 176 }}>{children}</Stack>
);

/** A browser reports a date at every keystroke, so only a whole or an emptied one is passed on. */
function Day({ label, value, onChange }) {
  const [typed, setTyped] = useState(value);
  function type(day) {
    setTyped(day);
    if (!day || date.safeParse(day).success) onChange(day || undefined);
  }
  return (
    <Filter text="30 Sep 2026">
      <Labelled label={label}>
        <DateBox label={label} value={typed} onChange={type} />
      </Labelled>
    </Filter>
  );
}

/** One of the `usual` dates, by name, or dates of one's own. `children` are the filters that stand beside it. */
export function DateFilter({ usual, filters, onChange, children }) {
  const [isOther, setIsOther] = useState(false);
  const names = Object.keys(usual);
  const fields = Object.keys(usual[names[0]]);
  const match = names.find((name) => fields.every((field) => usual[name][field] === filters[field]));
  const chosen = isOther || !match ? OTHER : match;

  function choose(name) {
    setIsOther(name === OTHER);
    if (name !== OTHER) onChange(usual[name]);
  }
  const options = [...names, OTHER].map((name) => ({ value: name, label: name }));
  return (
    <Stack gap="s">
      <FilterRow>
        <Filter text={chosen}>
          <Select label="Dates" options={options} value={chosen} onChange={choose} />
        </Filter>
        {children}
      </FilterRow>
      {chosen === OTHER && (
        <FilterRow>
          {fields.map((field) => (
            <Day
              key={field}
              label={DATE_LABELS[field]}
              value={filters[field]}
              onChange={(day) => onChange({ [field]: day })}
            />
          ))}
        </FilterRow>
      )}
    </Stack>
  );
}
