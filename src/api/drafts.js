// Every draft goes by way of the outbox, with or without signal, so that there is one order and one path.
import { unsentDocument } from '../../domain/documents/unsent';
import { isOnline, useConnection } from '../stores/connection';
import { amendItems, enqueue, outboxItems, removeItems, scopeOfItem, useOutbox } from '../stores/outbox';
import { api } from './client';
import { ApiError } from './http';
import { newId } from './ids';
import { savedReply } from './saved';

const addressOf = (entity, id) => ({ kind: 'draft', entity, path: `/${entity}/${id}` });

/** `typed` is all that the form holds, and `input` is what the schema made of it. Gives the outbox item. */
export function queueDraft(type, { follows, ...typed }, input) {
  const { id, version } = typed;
  // A copy, since the form goes on changing its values in place.
  const shown = JSON.parse(JSON.stringify(unsentDocument(type, typed, input)));
  const body = { ...input, id, version };
  return enqueue({
    ...addressOf(type.entity, id),
    method: 'put',
    label: type.subjectOf(shown),
    body,
    shown,
    follows,
  });
}

/** Gives the draft as the server has it, or null if it still waits after `waitMs`. Throws the server's refusal. */
export async function whenSent(item, waitMs) {
  const queued = () => outboxItems().find(({ key }) => key === item.key);
  await new Promise((resolve) => {
    const check = () => (!queued() || queued().refusal || !isOnline()) && finish();
    const stops = [useOutbox.subscribe(check), useConnection.subscribe(check)];
    const timer = setTimeout(finish, waitMs);
    function finish() {
      clearTimeout(timer);
      for (const stop of stops) stop();
      resolve();
    }
    check();
  });
  if (queued()?.refusal) throw new ApiError({ ...queued().refusal, item: queued() });
  if (queued()) return null;
  return (await savedReply(scopeOfItem(item), item.path))?.data ?? api.get(item.path);
}

/** An item and the unsent saves that led up to it, oldest first. */
function savesUpTo(item) {
  const earlier = outboxItems().find(({ key }) => key === item.follows);
  return earlier ? [...savesUpTo(earlier), item] : [item];
}

/** Gives up the changes made on this phone, and leaves the server's draft as it is. */
export const discardChanges = (item) => removeItems(savesUpTo(item));

/** Even a draft that seems never to have left may have arrived with its reply lost, so the server is always told. */
export async function queueDeletion(item) {
  const { key, entity, label, body, shown } = item;
  const saves = savesUpTo(item);
  const withdrawn = !saves[0].follows && !body.version;
  const { id, version } = body;
  await enqueue({
    ...addressOf(entity, id),
    method: 'delete',
    label,
    body: { id, version },
    shown,
    follows: key,
    withdrawn,
  });
  if (withdrawn) await removeItems(saves);
}

/** Sends a refused item again, over the version that someone else saved. */
export const overrule = (item, { version }) =>
  amendItems([item], { refusal: undefined, follows: undefined, body: { ...item.body, version } });

/** Makes a draft of its own from an edit that the server's draft can no longer take. Gives its id. */
export async function keepAsNew(item) {
  const fresh = { id: newId(), version: undefined };
  await amendItems([item], {
    ...addressOf(item.entity, fresh.id),
    refusal: undefined,
    follows: undefined,
    body: { ...item.body, ...fresh },
    shown: { ...item.shown, ...fresh },
  });
  return fresh.id;
}
