import { capitalized, dotted } from '../../../../domain/words';
import { Card } from '../../../components/Card';
import { CsvButton } from '../../../components/export/ShareButtons';
import { Facts } from '../../../components/Facts';
import { Text } from '../../../components/Text';

/** What a kind's file should hold. */
export const Columns = ({ kind }) => (
  <Card title="Columns">
    <Text size={14} tone="muted">
      Use a CSV or Excel file with these headings, in any order. {kind.explain}
    </Text>
    <Facts
      facts={Object.values(kind.columns).map(({ title, required, hint }) => [
        capitalized(title),
        dotted(required ? 'Required' : 'Optional', hint),
      ])}
    />
    <CsvButton
      icon="download-outline"
      label="Get a template"
      offlineLabel="Connect for a template"
      name={`${kind.name}-template`}
      path={`/imports/${kind.name}/template`}
    />
  </Card>
);
