import { outboxItems } from '../stores/outbox';
import { currentScope } from '../stores/session';
import { api } from './client';
import { queueDeletion } from './drafts';
import { refreshMasterLists } from './masterLists';
import { refreshReads } from './queries';
import { keepReply } from './saved';

async function written(request) {
  const reply = await request;
  refreshReads();
  return reply;
}

async function create(entity, record) {
  try {
    return await api.post(`/${entity}`, record);
  } catch (error) {
    // An earlier try arrived after all, and the form has been edited since.
    if (error.code === 'id_taken') return api.put(`/${entity}/${record.id}`, { ...record, version: 1 });
    throw error;
  }
}

/** A record has its id from the start, and a `version` once the server has it. */
export const saveRecord = (entity, record) =>
  written(record.version ? api.put(`/${entity}/${record.id}`, record) : create(entity, record)).finally(
    refreshMasterLists,
  );

// An earlier try arrived after all, or someone else got there first.
function unlessGone(error) {
  if (error.code !== 'not_found') throw error;
}

export function deleteRecord(entity, { id, follows }) {
  const unsent = outboxItems().find(({ key }) => key === follows);
  if (unsent) return queueDeletion(unsent);
  return written(api.delete(`/${entity}/${id}`).catch(unlessGone)).finally(refreshMasterLists);
}

export async function takeAction(entity, { id, version }, action, input) {
  const scope = currentScope();
  // A count's lines reach the phone by a route of their own. Other documents ignore this.
  const params = { lines: false };
  const result = await api.post(`/${entity}/${id}/${action}`, { ...input, version }, { params });
  await written(keepReply(scope, `/${entity}/${result.id}`, result));
  return result;
}

export const previewAction = (entity, { id, version }, action, input) =>
  api.post(`/${entity}/${id}/${action}/preview`, { ...input, version });
