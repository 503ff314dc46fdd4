import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { indexBy } from '../../domain/collections';
import { withFilters } from '../../domain/savedLists';
import { withWords } from '../../domain/search';
import { useOutbox } from '../stores/outbox';
import { useRead } from './useRead';

/** The latest outbox item for each of an entity's drafts, by the draft's id. */
function useQueuedDrafts(entity) {
  const items = useOutbox(
    useShallow((outbox) => outbox.items.filter((item) => item.kind === 'draft' && item.entity === entity)),
  );
  return useMemo(() => indexBy(items, (item) => item.body.id), [items]);
}

export const unsentStatus = (item) => (item.refusal ? 'refused' : 'unsent');

const documentOf = (item) => ({ ...item.shown, follows: item.key, unsentStatus: unsentStatus(item) });

/** Reads a record. While the outbox holds a later version, that is the `data`, and `unsent` is its item. */
export function useRecord(entity, id) {
  const unsent = useQueuedDrafts(entity).get(id);
  const read = useRead(id && !unsent ? `/${entity}/${id}` : null);
  const data = useMemo(() => unsent && documentOf(unsent), [unsent]);
  return unsent ? { ...read, data, unsent, isSettled: true } : read;
}

/** A list's pages with the unsent drafts at the top, each in place of the server's version. */
export function useWithDrafts(entity, pages, { q, ...filters }) {
  const queued = useQueuedDrafts(entity);
  if (!queued.size) return pages;
  const kept = [...queued.values()].filter((item) => item.method !== 'delete' || item.refusal);
  const drafts = withWords(withFilters(kept.map(documentOf), filters), q ?? '').reverse();
  if (!pages.items && !drafts.length) return pages;
  const others = pages.items?.filter(({ id }) => !queued.has(id)) ?? [];
  return { ...pages, items: [...drafts, ...others], isCutShort: pages.isCutShort || Boolean(pages.error) };
}
