// A draft saved again before the server has answered `follows` its earlier save, and learns its version from it.
import { removeItems, scopeOfItem } from '../stores/outbox';
import { readCache, writeCache } from './cache';
import { api } from './client';
import { ApiError } from './http';
import { keepReply } from './saved';

const noteKeyOf = (itemKey) => `version after/${itemKey}`;

/** The server's version that an edit started from; none for a new draft. A lost note shows as a conflict. */
export async function startingVersion({ follows, version }) {
  const note = follows && (await readCache(noteKeyOf(follows)));
  return note?.data ?? version;
}

async function remove({ path }, version, config) {
  try {
    if ((await api.get(path, config)).version !== (version ?? 1))
      throw new ApiError({
        status: 409,
        code: 'stale_version',
        message: 'Someone else changed this meanwhile.',
      });
    await api.delete(path, config);
  } catch (error) {
    if (error.code !== 'not_found') throw error;
  }
}

export async function deliverDraft(item) {
  const { key, entity, method, path, body, follows } = item;
  const config = { scope: scopeOfItem(item) };
  const version = await startingVersion({ follows, version: body.version });
  // If this save is refused, the next starts from where this one did.
  await writeCache(noteKeyOf(key), version);
  // An earlier save that is still here was refused, and this one takes its place.
  if (follows) await removeItems([{ key: follows }]);
  if (method === 'delete') return remove(item, version, config);

  const saved = await (version
    ? api.put(path, { ...body, version }, config)
    : api.post(`/${entity}`, body, config));
  // A repeated create gives the draft as it now stands, which may be someone else's later version.
  await writeCache(noteKeyOf(key), version ? saved.version : 1);
  await keepReply(config.scope, path, saved);
}
