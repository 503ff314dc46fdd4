// Hermes cannot list time zones, so they come from a package.
import zones from '@vvo/tzdb/raw-time-zones.json';
import { useMemo, useState } from 'react';
import { searchable, withWords } from '../../../domain/search';
import { dotted } from '../../../domain/words';
import { ListRow } from '../list/ListRow';
import { ListTools, NOTHING_FOUND } from '../list/ListTools';
import { PagedList } from '../list/PagedList';
import { SearchBox } from '../list/SearchBox';
import { Sheet } from '../Sheet';
import { ChoiceBox } from './Box';
import { Labelled } from './Fields';
import { useField } from './scope';

const LABEL = 'Time zone';
const UTC = { name: 'UTC', countryName: 'Coordinated Universal Time', mainCities: [] };

const shownName = (zone) => zone?.replaceAll('_', ' ');

function choiceOf({ name, countryName, mainCities, alternativeName, group }) {
  const title = shownName(name);
  const subtitle = dotted(countryName, mainCities.join(', '));
  return {
    id: name,
    title,
    subtitle,
    searchText: searchable([title, subtitle, alternativeName, group].join(' ')),
  };
}

function ZonePicker({ onPick, onClose }) {
  const choices = useMemo(() => [...zones, UTC].map(choiceOf).sort((a, b) => (a.id < b.id ? -1 : 1)), []);
  const [typed, setTyped] = useState('');
  const items = withWords(choices, typed);
  return (
    <Sheet title={LABEL} onClose={onClose} scroll={false}>
      <ListTools>
        <SearchBox label="Search by city or country" value={typed} onChange={setTyped} autoFocus />
      </ListTools>
      <PagedList
        pages={{ items, refetch: () => {} }}
        gap={null}
        renderItem={({ id, title, subtitle }) => (
          <ListRow title={title} subtitle={subtitle} onPress={() => onPick(id)} />
        )}
        empty={{ ...NOTHING_FOUND, text: 'Try your country, or the nearest large city.' }}
      />
    </Sheet>
  );
}

export function TimeZoneField() {
  const { value, onChange, error } = useField('timeZone');
  const [open, setOpen] = useState(false);

  function pick(zone) {
    setOpen(false);
    onChange(zone);
  }
  return (
    <Labelled label={LABEL} required error={error}>
      <ChoiceBox
        text={shownName(value)}
        icon="magnify"
        error={error}
        accessibilityLabel={LABEL}
        onPress={() => setOpen(true)}
      />
      {open && <ZonePicker onPick={pick} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}
