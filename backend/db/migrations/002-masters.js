import { sql } from 'kysely';
import { MASTER_COLUMNS } from '../masterTable.js';

export const up = (db) =>
  sql`
    create table units (${MASTER_COLUMNS}, code text not null, name text);

    create table categories (
      ${MASTER_COLUMNS},
      name text not null,
      parent_id uuid,
      foreign key (company_id, parent_id) references categories
    );

    create table warehouses (${MASTER_COLUMNS}, name text not null, address text, general_shelf_id uuid not null);

    create table shelves (
      ${MASTER_COLUMNS},
      warehouse_id uuid not null,
      code text not null,
      foreign key (company_id, warehouse_id) references warehouses
    );
    create index on shelves (company_id, warehouse_id, sort_key);

    create table products (
      ${MASTER_COLUMNS},
      code text not null,
      name text not null,
      type text not null,
      category_id uuid,
      base_unit_id uuid not null,
      conversions jsonb not null,
      reorder_level numeric,
      default_shelf_id uuid,
      barcode text,
      weight_kg numeric,
      archived boolean not null,
      foreign key (company_id, category_id) references categories,
      foreign key (company_id, base_unit_id) references units,
      foreign key (company_id, default_shelf_id) references shelves
    );
    create index on products (company_id, barcode) where barcode is not null;

    create table suppliers (${MASTER_COLUMNS}, name text not null, payment_term_days int not null);

    -- Who points to what, including from lines and other nested lists, which no foreign key can reach.
    create table record_links (
      company_id uuid not null,
      target_id uuid not null,
      owner_entity text collate "C" not null,
      owner_id uuid not null,
      primary key (company_id, target_id, owner_entity, owner_id)
    );
  `.execute(db);
