import { useState } from 'react';
import { ENTITIES, REFERENCES } from '../../../domain/references';
import { closingDaysUpTo, periodsUpTo } from '../../../domain/reports/periods';
import { capitalized, plural } from '../../../domain/words';
import { useToday } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';
import { useWarehouses } from '../../hooks/useWarehouses';
import { ChoiceBox } from '../form/Box';
import { RecordPicker } from '../list/RecordPicker';
import { Select } from '../Select';
import { DateFilter, Filter, FilterRow } from './DateFilter';

function WarehouseFilter({ value, onChange }) {
  const { options } = useWarehouses();
  if (options.length < 2 && !value) return null;
  return (
    <Filter>
      <Select label="Warehouse" blank="All warehouses" options={options} value={value} onChange={onChange} />
    </Filter>
  );
}

/** A tap chooses a record by search, and another lets go of it. */
function RecordFilter({ field, value, onChange }) {
  const { entity } = REFERENCES.get(field);
  const { noun, labels } = ENTITIES[entity];
  const { data: record } = useRead(value && `/${entity}/${value}`);
  const [open, setOpen] = useState(false);
  const box = value
    ? {
        text: record?.[labels[0]] ?? '…',
        icon: 'close',
        accessibilityLabel: `Clear ${noun}`,
        onPress: () => onChange(null),
      }
    : {
        text: `All ${plural(noun)}`,
        icon: 'magnify',
        accessibilityLabel: capitalized(noun),
        onPress: () => setOpen(true),
      };
  return (
    <Filter>
      <ChoiceBox {...box} />
      {open && (
        <RecordPicker
          entity={entity}
          title={capitalized(noun)}
          onPick={({ id }) => onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </Filter>
  );
}

const USUAL_DATES = { period: periodsUpTo, asOf: closingDaysUpTo };

export function ReportFilters({ report, filters, onChange }) {
  const today = useToday();
  const dates = report.filters.find((name) => name in USUAL_DATES);
  const records = report.filters
    .filter((name) => name !== dates)
    .map((field) => {
      const Choice = field === 'warehouseId' ? WarehouseFilter : RecordFilter;
      return (
        <Choice
          key={field}
          field={field}
          value={filters[field]}
          onChange={(id) => onChange({ [field]: id ?? undefined })}
        />
      );
    });
  if (!dates) return <FilterRow>{records}</FilterRow>;
  return (
    <DateFilter usual={USUAL_DATES[dates](today)} filters={filters} onChange={onChange}>
      {records}
    </DateFilter>
  );
}
