import { capitalized, listed, plural, spelled } from '../../../../domain/words';
import { Card } from '../../../components/Card';
import { Facts } from '../../../components/Facts';
import { Stack } from '../../../components/Layout';
import { ListRow } from '../../../components/list/ListRow';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../hooks/useCompany';

const NAMES_SHOWN = 6;

/** What an import will do, or has done. */
export function Outcome({ kind, file, outcome: { rows, created, updated, value, added, warnings } }) {
  const format = useFormat();
  const facts = [
    ['Rows', format.count(rows)],
    [`New ${plural(kind.noun)}`, format.count(created)],
    [`Updated ${plural(kind.noun)}`, updated > 0 && format.count(updated)],
    ['Value', value && format.money(value)],
    ...Object.entries(added).map(([entity, names]) => [`New ${spelled(entity)}`, listed(names, NAMES_SHOWN)]),
  ];
  return (
    <Card title={file.name}>
      <Facts facts={facts} />
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning">
          {warning}
        </Notice>
      ))}
    </Card>
  );
}

/** The first rows as the server understood them. */
export function PreviewRows({ kind, outcome: { rows, preview } }) {
  const format = useFormat();
  const formatters = { figure: format.qty, time: format.dateTime };
  const factsOf = (row) =>
    Object.entries(kind.columns).map(([field, { title, type }]) => [
      capitalized(title),
      row[field] && (formatters[type] ?? String)(row[field]),
    ]);
  return (
    <Card title={rows > preview.length ? `The first ${preview.length} rows` : 'The rows'}>
      <Stack>
        {preview.map((row) => {
          const [[, name], ...facts] = factsOf(row);
          return (
            <ListRow key={row.row} title={name} note={`Row ${row.row}`}>
              <Facts facts={facts} />
            </ListRow>
          );
        })}
      </Stack>
    </Card>
  );
}
