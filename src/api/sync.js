// Sends the outbox in order. Every write can be repeated safely, so one whose reply was lost is simply sent again.
import { amendItems, removeItems, scopeOfItem, useOutbox } from '../stores/outbox';
import { api } from './client';
import { refreshReads } from './queries';

const BATCH_SIZE = 500;
const RETRY_MS = 5000;
const REFUSALS = [400, 403, 404, 409, 413, 422];

const listeners = new Map();

/** Takes the replies to one `kind` of item, in place of reading everything on screen again. Gives an unsubscribe. */
export function onSent(kind, listener) {
  listeners.set(kind, listener);
  return () => listeners.get(kind) === listener && listeners.delete(kind);
}

function nextBatch() {
  const waiting = useOutbox.getState().items.filter((item) => !item.refusal);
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

async function deliver(batch) {
  try {
    const reply = await api.request(requestFor(batch));
    await (listeners.get(batch[0].kind) ?? refreshReads)(reply, batch);
    await removeItems(batch);
  } catch (error) {
    const { status, code, message, fields } = error;
    if (!REFUSALS.includes(status)) throw error;
    if (batch.length === 1 || status !== 422)
      return amendItems(batch, { refusal: { status, code, message, fields } });
    // One bad item must not take the rest of its batch down with it.
    const half = Math.ceil(batch.length / 2);
    await deliver(batch.slice(0, half));
    await deliver(batch.slice(half));
  }
}

let sending = false;
let retry;

export async function sendOutbox() {
  if (sending) return;
  sending = true;
  clearTimeout(retry);
  try {
    for (let batch = nextBatch(); batch.length; batch = nextBatch()) await deliver(batch);
  } catch {
    retry = setTimeout(sendOutbox, RETRY_MS);
  } finally {
    sending = false;
  }
}
