import { ENTITIES } from '../../../domain/references';
import { periodsUpTo } from '../../../domain/reports/periods';
import { capitalized, plural } from '../../../domain/words';
import { DateFilter, Filter } from '../../components/report/DateFilter';
import { Select } from '../../components/Select';
import { useAccounts } from '../../hooks/useAccounts';
import { useToday } from '../../hooks/useCompany';

const SOURCES = [
  'adjustments',
  'goods-receipts',
  'purchase-returns',
  'supplier-payments',
  'production-orders',
  'delivery-notes',
  'transfers',
  'canvas-loads',
].map((entity) => ({ value: entity, label: capitalized(plural(ENTITIES[entity].noun)) }));

export function JournalFilters({ filters, onChange }) {
  const accounts = useAccounts();
  const choice = (field, select) => (
    <Filter>
      <Select
        {...select}
        value={filters[field]}
        onChange={(value) => onChange({ [field]: value ?? undefined })}
      />
    </Filter>
  );
  return (
    <DateFilter usual={periodsUpTo(useToday())} filters={filters} onChange={onChange}>
      {choice('sourceType', { label: 'Source', blank: 'All sources', options: SOURCES })}
      {choice('accountCode', { label: 'Account', blank: 'All accounts', options: accounts })}
    </DateFilter>
  );
}
