// Sends the outbox in order. Every write can be repeated safely, so one whose reply was lost is simply sent again.
import { inOneTab } from '../platform/tabs';
import { isOnline } from '../stores/connection';
import { amendItems, keysOf, outboxItems, removeItems, rereadItems, scopeOfItem } from '../stores/outbox';
import { api } from './client';
import { deliverDraft } from './draftDelivery';
import { refreshReads } from './queries';

const BATCH_SIZE = 500;
const TRIES_ON_FAILURE = 3;
const REFUSALS = [400, 403, 404, 409, 413, 422];
const FAULTS_OF_ONE_ITEM = [413, 422];

const listeners = new Map();

/** Takes the replies to one `kind` of item, in place of reading everything on screen again. */
export function onSent(kind, listener) {
  listeners.set(kind, listener);
}

function nextBatch() {
  const waiting = outboxItems().filter((item) => !item.refusal);
  const [first] = waiting;
  if (!first?.batchField) return waiting.slice(0, 1);
  const end = waiting.findIndex((item, index) => index === BATCH_SIZE || item.path !== first.path);
  return end < 0 ? waiting : waiting.slice(0, end);
}

function requestFor(batch) {
  const [{ method, path, body, batchField, timed }] = batch;
  const data = batchField ? { [batchField]: batch.map((item) => item.body) } : body;
  return {
    method,
    url: path,
    data,
    headers: { 'Content-Type': 'application/json' },
    scope: scopeOfItem(batch[0]),
    // Stamped as the request leaves, so that the time spent refreshing a token does not count as a wrong clock.
    transformRequest: () => JSON.stringify(timed ? { ...data, sentAt: new Date().toISOString() } : data),
  };
}

let failures = 0;

/** A write that keeps failing on a server that is otherwise well must not hold up the rest for ever. */
async function isRefusal({ status }) {
  if (status !== 500) return REFUSALS.includes(status);
  return ++failures >= TRIES_ON_FAILURE && Boolean(await api.get('/me'));
}

async function setAside(batch, { status, code, message, fields }) {
  if (batch.length === 1 || !(fields || FAULTS_OF_ONE_ITEM.includes(status)))
    return amendItems(batch, { refusal: { status, code, message, fields } });
  // One bad item must not take the rest of its batch down with it.
  const half = Math.ceil(batch.length / 2);
  await deliver(batch.slice(0, half));
  await deliver(batch.slice(half));
}

async function deliver(batch) {
  let reply;
  try {
    reply = await (batch[0].kind === 'draft' ? deliverDraft(batch[0]) : api.request(requestFor(batch)));
  } catch (error) {
    if (await isRefusal(error)) return setAside(batch, error);
    throw error;
  }
  try {
    await (listeners.get(batch[0].kind) ?? refreshReads)(reply, batch);
  } finally {
    await removeItems(batch);
  }
}

async function deliverAll() {
  while (nextBatch().length) {
    // Another tab may have sent or discarded these since this one last looked.
    await rereadItems(keysOf(nextBatch()));
    const batch = nextBatch();
    if (batch.length) await deliver(batch);
    failures = 0;
  }
}

export const sendAgain = (refused) => amendItems(refused, { refusal: undefined });

let sending = false;

/** Stops at the first write that gets no answer. Whatever is left goes on the next call. */
export async function sendOutbox() {
  if (sending) return;
  sending = true;
  try {
    while (isOnline() && nextBatch().length) await inOneTab('outbox', deliverAll);
  } catch {
    // The items are still there.
  } finally {
    sending = false;
  }
}
