import { sql } from 'kysely';
import { MASTER_COLUMNS } from '../masterTable.js';

export const up = (db) =>
  sql`
    create table machines (${MASTER_COLUMNS}, name text not null, schedules jsonb not null, archived boolean not null);

    create table downtime_reasons (${MASTER_COLUMNS}, name text not null, kind text not null, archived boolean not null);

    -- A deleted stop keeps its row, and with it the history of who changed what.
    create table downtimes (
      company_id uuid not null references companies,
      id uuid not null,
      machine_id uuid not null,
      reason_id uuid not null,
      start timestamptz not null,
      "end" timestamptz check ("end" > start),
      reach timestamptz not null generated always as (coalesce("end", 'infinity')) stored,
      deleted boolean not null default false,
      kind text collate "C" not null,
      note text,
      history jsonb not null default '[]',
      version int not null default 1,
      fingerprint text,
      created_by uuid not null,
      created_at timestamptz not null,
      primary key (company_id, id),
      foreign key (company_id, machine_id) references machines,
      foreign key (company_id, reason_id) references downtime_reasons
    );
    create index on downtimes (company_id, machine_id, start, id);
    create index on downtimes (company_id, start, id);
    create index on downtimes (company_id, reach) where not deleted;
    create unique index one_open_stop on downtimes (company_id, machine_id) where "end" is null and not deleted;

    create index machine_runs on documents (company_id, (details->>'machineId')) where entity = 'production-orders';
  `.execute(db);
