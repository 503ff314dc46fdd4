import { EntryTable } from '../../components/document/EntryTable';
import { PagedList } from '../../components/list/PagedList';
import { RecordCard } from '../../components/list/RecordCard';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useCompany';
import { useOpener } from '../../hooks/useOpener';
import { usePages } from '../../hooks/useRead';
import { ReconciliationCard } from './ReconciliationCard';

const NO_ENTRIES = {
  icon: 'book-open-outline',
  title: 'No entries yet',
  text: 'Every change to stock or payables is posted here by itself.',
};

export function JournalScreen() {
  const [format, opener] = [useFormat(), useOpener()];
  const pages = usePages('/journal-entries');
  const renderEntry = (entry) => (
    <RecordCard
      title={entry.sourceNumber}
      subtitle={entry.memo}
      note={format.date(entry.date)}
      onPress={opener(entry.sourceType, entry.sourceId)}
    >
      <EntryTable lines={entry.lines} />
    </RecordCard>
  );
  return (
    <Screen title="Journal" staleSince={pages.staleSince} scroll={false}>
      <PagedList pages={pages} header={<ReconciliationCard />} renderItem={renderEntry} empty={NO_ENTRIES} />
    </Screen>
  );
}
