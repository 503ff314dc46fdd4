import { sql } from 'kysely';
import { MASTER_COLUMNS } from '../masterTable.js';

export const up = (db) =>
  sql`
    create table vehicles (${MASTER_COLUMNS}, plate text not null, capacity_kg numeric, status text not null);
  `.execute(db);
