import { sql } from 'kysely';
import { groupBy } from '../../../domain/collections.js';
import { formatsFor } from '../../../domain/format.js';
import { refuseBadCells } from '../../../domain/imports/badCells.js';
import { downtimesImport } from '../../../domain/imports/downtimes.js';
import { overlappingRows, timeProblem } from '../../../domain/machines/log.js';
import { overlapMessage } from '../../../domain/machines/wording.js';
import { counted } from '../../../domain/words.js';
import { isAnyOf, tableOf } from '../../db/sql.js';
import { findOrCreate } from '../imports/masters.js';
import { machines, reasons } from './masters.js';
import { REASON_NAME, stopsDuring } from './stopRows.js';

const { columns } = downtimesImport;

const STORED = {
  machineId: 'uuid',
  reasonId: 'uuid',
  start: 'timestamptz',
  ended: 'timestamptz',
  kind: 'text',
  note: 'text',
};

function loggedAround(context, stops) {
  const times = stops.flatMap(({ start, end }) => [start, end]).sort();
  return stopsDuring(context, { start: times[0], end: times.at(-1) })
    .select(['version', 'machineId', 'reasonId', 'start', 'end', 'kind', REASON_NAME.as('reason')])
    .where(isAnyOf('d.machineId', new Set(stops.map(({ machineId }) => machineId))))
    .execute();
}

function* problemsIn({ company, now }, stops, logged) {
  const sound = [];
  for (const stop of stops) {
    const problem = timeProblem(stop, now);
    if (problem) yield { row: stop.row, column: columns[problem.field], message: problem.message };
    else sound.push(stop);
  }
  const format = formatsFor(company);
  for (const ofOneMachine of groupBy([...logged, ...sound], ({ machineId }) => machineId).values()) {
    for (const { stop, other } of overlappingRows(ofOneMachine, now)) {
      const column = new Date(stop.start) < new Date(other.start) ? columns.end : columns.start;
      yield { row: stop.row, column, message: overlapMessage(other, format) };
    }
  }
}

const contentOf = ({ machineId, reasonId, start, end, kind }) =>
  JSON.stringify([machineId, reasonId, start, end, kind]);

async function apply(context, rows) {
  const { db, company, user, now } = context;
  const machineOf = ({ machine }) => ({ name: machine });
  const reasonOf = ({ reason, kind }) => ({ name: reason ?? 'Unknown', kind });
  const foundMachines = await findOrCreate(context, machines, rows.map(machineOf));
  const foundReasons = await findOrCreate(context, reasons, rows.map(reasonOf));
  const stops = rows.map((row) => {
    const reason = foundReasons.find(reasonOf(row));
    return {
      ...row,
      machineId: foundMachines.find(machineOf(row)).id,
      reasonId: reason.id,
      kind: row.kind ?? reason.kind,
    };
  });

  // Stops that the log already holds are passed over, so that a file can be sent again after a lost reply.
  const logged = await loggedAround(context, stops);
  const known = new Set(logged.map(contentOf));
  const fresh = stops.filter((stop) => !known.has(contentOf(stop)));
  refuseBadCells(problemsIn(context, fresh, logged));

  await sql`
    insert into downtimes (company_id, id, created_by, created_at, machine_id, reason_id, start, "end", kind, note)
    select ${company.id}, gen_random_uuid(), ${user.id}, ${now}, stop.*
    from ${tableOf(
      'stop',
      fresh.map((stop) => ({ ...stop, ended: stop.end })),
      STORED,
    )}`.execute(db);
  const repeated = stops.length - fresh.length;
  return {
    created: fresh.length,
    added: { machines: foundMachines.names, 'downtime-reasons': foundReasons.names },
    warnings: repeated ? [`Skipped: ${counted(repeated, 'row')} already in the log.`] : [],
  };
}

export const downtimeImports = { ...downtimesImport, apply };
