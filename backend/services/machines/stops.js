// Logs, ends, corrects and deletes stops. Writes hold the company's lock, so what is checked here stays true.
import { randomUUID } from 'node:crypto';
import { isoOf } from '../../../domain/dates.js';
import { formatsFor } from '../../../domain/format.js';
import { stopInTheWay, timeProblem } from '../../../domain/machines/log.js';
import { sentStopSchema, stopSchema } from '../../../domain/machines/schemas.js';
import { spanOf } from '../../../domain/machines/spans.js';
import { correctedTap, notJustBefore, withCorrectedTaps } from '../../../domain/machines/taps.js';
import { overlapMessage } from '../../../domain/machines/wording.js';
import { conflict, conflictWith, invalidField } from '../../../domain/refusal.js';
import { validate } from '../../../domain/validate.js';
import { changesTo } from '../records/changes.js';
import { resolveReferences } from '../records/references.js';
import { checkSameCreate, fingerprintOf } from '../records/retries.js';
import { onRecord } from '../records/tables.js';
import { reasonNamed } from './masters.js';
import { findStopRow, requireStopRow, stopOf, stopsDuring, withReason } from './stopRows.js';

export const readStop = async (context, id, options) => stopOf(await requireStopRow(context, id, options));

async function complete(context, { machineId, start, end, reason: typed, kind, note }, existing) {
  const machine = (await resolveReferences(context, { machineId }))('machines', machineId);
  if (machine.archived && machineId !== existing?.machineId)
    throw invalidField('machineId', `${machine.name} is archived`);
  const reason = await reasonNamed(context, typed, kind);
  const stop = {
    machineId,
    start: isoOf(start),
    end: end && isoOf(end),
    reason: reason.name,
    kind: kind ?? reason.kind,
    note,
  };
  // An offset or a clock's correction can carry a time out of the years that are allowed.
  return { ...validate(stopSchema, stop), reasonId: reason.id };
}

function checkTimes(stop, now) {
  const problem = timeProblem(stop, now);
  if (problem) throw invalidField(problem.field, problem.message);
}

async function neighboursOf(context, id, stop) {
  const during = stopsDuring(context, spanOf(stop, context.now)).where('d.machineId', '=', stop.machineId);
  return (await withReason(during).where('d.id', '<>', id).orderBy('d.start').execute()).map(stopOf);
}

function checkFits({ company, now }, stop, neighbours) {
  const other = stopInTheWay(stop, neighbours, now);
  if (other) throw conflictWith({ stop: other }, 'overlap', overlapMessage(other, formatsFor(company)));
}

const columnsOf = ({ reason, ...columns }) => columns;

export async function createStop(context, { id = randomUUID(), ...input }) {
  const earlier = await findStopRow(context, id);
  if (earlier) {
    checkSameCreate(earlier, input);
    return stopOf(earlier);
  }
  const { db, company, user, now } = context;
  const stop = await complete(context, withCorrectedTaps(input, now));
  const neighbours = await neighboursOf(context, id, stop);
  if (input.sentAt && neighbours[0]?.end)
    stop.start = notJustBefore(stop.start, Date.parse(neighbours[0].end));
  checkTimes(stop, now);
  checkFits(context, stop, neighbours);
  const origin = {
    companyId: company.id,
    fingerprint: fingerprintOf(input),
    createdBy: user.id,
    createdAt: now,
  };
  await db
    .insertInto('downtimes')
    .values({ id, ...columnsOf(stop), ...origin })
    .execute();
  return readStop(context, id);
}

/** Changes a stop's row, and adds who did it, when, and what the stop was before to its history. */
function change({ db, company, user, now }, row, columns, step) {
  const before = stopSchema.parse(stopOf(row));
  const history = [...row.history, { ...step, doneBy: user.id, doneAt: now, before }];
  return onRecord(db.updateTable('downtimes'), company, row.id)
    .set({ ...columns, history: JSON.stringify(history), version: row.version + 1 })
    .execute();
}

/** Such a change is always let through, so that a stop can be ended whatever it has run into meanwhile. */
function takesNoNewTime(stop, existing, now) {
  const [wanted, held] = [stop, existing].map((each) => spanOf(each, now));
  const isInside = wanted.start >= held.start && wanted.end <= held.end && Boolean(stop.end || !existing.end);
  return isInside && stop.machineId === existing.machineId && stop.kind === existing.kind;
}

async function correct(context, row, body, tappedEnd) {
  const existing = stopOf(row);
  const stop = await changesTo(existing, body, stopSchema, (input) => complete(context, input, existing));
  if (!stop) return existing;
  checkTimes(stop, context.now);
  if (!takesNoNewTime(stop, existing, context.now))
    checkFits(context, stop, await neighboursOf(context, row.id, stop));
  const action = tappedEnd || (stop.end && !existing.end) ? 'ended' : 'corrected';
  await change(context, row, columnsOf(stop), { action, tappedEnd });
  return readStop(context, row.id);
}

/** A tap that is sent again has a new `sentAt`, so it is known by the time that the phone gave it. */
const hasTaken = (row, tappedEnd) => row.history.some((step) => step.tappedEnd === tappedEnd);

const endOfTap = (row, { end, sentAt }, now) => notJustBefore(correctedTap(end, sentAt, now), +row.start + 1);

/** `sentAt` corrects only an end that closes an open stop: any other time in a PUT was typed. */
export async function updateStop(context, id, body) {
  const row = await requireStopRow(context, id);
  const { end, sentAt } = validate(sentStopSchema, { ...stopOf(row), ...body });
  if (sentAt && hasTaken(row, end)) return correct(context, row, { ...body, end: stopOf(row).end });
  if (!sentAt || !end || row.end) return correct(context, row, body);
  return correct(context, row, { ...body, end: endOfTap(row, { end, sentAt }, context.now) }, end);
}

/** "Running again", at `end` or else now. It can cut a planned stop short, but never makes a stop longer. */
export async function endStop(context, id, { stop, ...tap }) {
  if (stop) {
    const whole = { ...stop, ...tap, end: tap.end ?? tap.sentAt ?? isoOf(context.now) };
    const earlier = await findStopRow(context, id);
    if (!earlier || earlier.fingerprint === fingerprintOf(whole))
      return createStop(context, { id, ...whole });
  }
  const row = await requireStopRow(context, id);
  const tappedEnd = tap.end ?? 'now';
  if (hasTaken(row, tappedEnd) && (tap.end || row.end)) return stopOf(row);
  const end = tap.end && tap.sentAt ? endOfTap(row, tap, context.now) : (tap.end ?? isoOf(context.now));
  if (row.end && row.end < new Date(end))
    throw conflict(
      'already_done',
      `This stop had already ended, on ${formatsFor(context.company).dateTime(row.end)}`,
    );
  return correct(context, row, { end }, tappedEnd);
}

export async function deleteStop(context, id) {
  await change(context, await requireStopRow(context, id), { deleted: true }, { action: 'deleted' });
}
