import { useMemo, useState } from 'react';
import { findOnShelf } from '../../../../domain/counts/keying';
import { LINE_FILTERS } from '../../../../domain/counts/lineList';
import { searchTextOf, withWords } from '../../../../domain/search';
import { compareCodes } from '../../../../domain/sorting';
import { Chips } from '../../../components/Chips';
import { ListRow } from '../../../components/list/ListRow';
import { ListTools, NOTHING_FOUND } from '../../../components/list/ListTools';
import { PagedList } from '../../../components/list/PagedList';
import { SearchBox } from '../../../components/list/SearchBox';
import { Sheet } from '../../../components/Sheet';
import { useFormat } from '../../../hooks/useCompany';
import { useSearch } from '../../../hooks/useSearch';
import { LineRow } from './LineRow';
import { filterOptions } from './NearbyLines';
import { Progress, progressText } from './Progress';

const asPages = (items, { copy }) => ({ items, refetch: () => copy.refresh().catch(() => {}) });

/** Every line, to search or scroll through. */
export function LinesSheet({ counter, showsFigures, onSwitch, onClose }) {
  const { list } = counter;
  const { keys, line: lineAt } = list;
  const [q, search] = useSearch();
  const [filter, setFilter] = useState('all');
  const options = filterOptions(list.tally, showsFigures, useFormat());
  const isSearching = Boolean(q);
  const texts = useMemo(
    () => isSearching && keys.map((key) => ({ key, searchText: searchTextOf(lineAt(key)) })),
    [isSearching, keys, lineAt],
  );
  const found = useMemo(() => (q ? withWords(texts, q).map(({ key }) => key) : keys), [texts, q, keys]);

  function pick(key) {
    counter.goTo(key);
    onClose();
  }
  const addFound = { label: 'Add found goods', onPress: () => onSwitch({ name: 'found', code: q }) };
  return (
    <Sheet title="Find a line" onClose={onClose} scroll={false}>
      <ListTools>
        <SearchBox {...search} label="Product, code or shelf" autoFocus />
        <Chips options={[options.at(-1), ...options.slice(0, -1)]} value={filter} onChange={setFilter} />
      </ListTools>
      <PagedList
        pages={asPages(
          found.filter((key) => LINE_FILTERS[filter](lineAt(key))),
          counter,
        )}
        keyOf={(key) => key}
        gap={null}
        renderItem={(key) => <LineRow line={lineAt(key)} onPick={pick} />}
        empty={{ ...NOTHING_FOUND, action: addFound }}
      />
    </Sheet>
  );
}

/** How far each shelf is. Tapping one starts on it. */
export function ShelvesSheet({ counter, onClose }) {
  const format = useFormat();
  const shelves = [...counter.list.shelves.values()]
    .filter((shelf) => shelf.all)
    .sort((a, b) => compareCodes(a.code, b.code));

  function start({ code }) {
    counter.goTo(findOnShelf(counter.list, code));
    onClose();
  }
  return (
    <Sheet title="Progress by shelf" onClose={onClose} scroll={false}>
      <PagedList
        pages={asPages(shelves, counter)}
        keyOf={(shelf) => shelf.code}
        gap={null}
        renderItem={(shelf) => (
          <ListRow title={shelf.code} note={progressText(shelf, format)} onPress={() => start(shelf)}>
            <Progress tally={shelf} />
          </ListRow>
        )}
        empty={{ icon: 'tray', tone: 'muted', title: 'No shelf has a line yet' }}
      />
    </Sheet>
  );
}
