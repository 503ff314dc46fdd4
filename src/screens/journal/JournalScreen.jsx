import { EntryTable } from '../../components/document/EntryTable';
import { CsvButton } from '../../components/export/ShareButtons';
import { Stack } from '../../components/Layout';
import { NOTHING_FOUND } from '../../components/list/ListTools';
import { PagedList } from '../../components/list/PagedList';
import { RecordCard } from '../../components/list/RecordCard';
import { Screen } from '../../components/Screen';
import { useFormat, useToday } from '../../hooks/useCompany';
import { useOpener } from '../../hooks/useOpener';
import { usePages } from '../../hooks/useRead';
import { JournalFilters } from './JournalFilters';
import { ReconciliationCard } from './ReconciliationCard';

const NO_ENTRIES = {
  icon: 'book-open-outline',
  title: 'No entries yet',
  text: 'Every change to stock or payables is posted here by itself.',
};

const EntryCard = ({ entry }) => (
  <RecordCard
    title={entry.sourceNumber}
    subtitle={entry.memo}
    note={useFormat().date(entry.date)}
    onPress={useOpener()(entry.sourceType, entry.sourceId)}
  >
    <EntryTable lines={entry.lines} />
  </RecordCard>
);

const renderEntry = (entry) => <EntryCard entry={entry} />;

/** The route's params are the API's filters. */
export function JournalScreen({ navigation, route: { params: filters = {} } }) {
  const today = useToday();
  const pages = usePages('/journal-entries', filters);
  const header = (
    <Stack gap="m">
      <ReconciliationCard />
      <JournalFilters filters={filters} onChange={navigation.setParams} />
    </Stack>
  );
  const footer = pages.items?.length > 0 && (
    <CsvButton name={`journal-${today}`} path="/journal-entries" params={{ ...filters, format: 'csv' }} />
  );
  const empty = Object.values(filters).some(Boolean)
    ? { ...NOTHING_FOUND, text: 'Try other filters.' }
    : NO_ENTRIES;
  return (
    <Screen title="Journal" staleSince={pages.staleSince} scroll={false} footer={footer}>
      <PagedList pages={pages} header={header} empty={empty} renderItem={renderEntry} />
    </Screen>
  );
}
