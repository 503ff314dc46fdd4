import { useCallback } from 'react';
import { ENTITIES } from '../../../domain/references';
import { plural } from '../../../domain/words';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { ListTools, NOTHING_FOUND } from '../../components/list/ListTools';
import { PagedList } from '../../components/list/PagedList';
import { RecordCard } from '../../components/list/RecordCard';
import { SearchBox } from '../../components/list/SearchBox';
import { Screen } from '../../components/Screen';
import { useCan, useFormat } from '../../hooks/useCompany';
import { useWithDrafts } from '../../hooks/useDrafts';
import { useOpener } from '../../hooks/useOpener';
import { usePages } from '../../hooks/useRead';
import { useSearch } from '../../hooks/useSearch';

function ListedCard({ description: { entity, cardOf }, record }) {
  return <RecordCard {...cardOf(record, useFormat())} onPress={useOpener()(entity, record.id)} />;
}

/** The list of any entity. The route's params are the API's filters, and `about` says in words what they select. */
export function RecordListScreen({ description, navigation, route }) {
  const { entity, title, icon, emptyText, chips, listParams, listActions, ListHeader } = description;
  const { about, ...filters } = route.params ?? {};
  const { noun, isDocument } = ENTITIES[entity];
  const can = useCan();
  const [q, search] = useSearch();
  // A reversed document keeps its status, but is no longer open or in transit.
  const standing = isDocument && filters.status && { standing: true };
  const params = { ...listParams, ...filters, ...standing, q };
  const pages = useWithDrafts(entity, usePages(`/${entity}`, params), params);
  const renderCard = useCallback(
    (record) => <ListedCard description={description} record={record} />,
    [description],
  );

  const mayAdd = (description.Fields ?? description.Form) && can(`write:${entity}`);
  const isNarrowed = q || Object.values(filters).some(Boolean);
  return (
    <Screen
      title={title}
      subtitle={about}
      actions={listActions?.(navigation, can)}
      staleSince={pages.staleSince}
      scroll={false}
      footer={
        mayAdd && (
          <Button
            kind="main"
            icon="plus"
            label={`New ${noun}`}
            onPress={() => navigation.push(`${entity}/form`)}
          />
        )
      }
    >
      <ListTools>
        <SearchBox {...search} />
        {chips && (
          <Chips
            options={chips.options}
            value={filters[chips.param]}
            onChange={(value) => navigation.setParams({ [chips.param]: value })}
          />
        )}
      </ListTools>
      <PagedList
        pages={pages}
        header={ListHeader && pages.items && <ListHeader records={pages.items} />}
        renderItem={renderCard}
        empty={isNarrowed ? NOTHING_FOUND : { icon, title: `No ${plural(noun)} yet`, text: emptyText }}
      />
    </Screen>
  );
}
