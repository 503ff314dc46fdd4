import { sql } from 'kysely';
import { MASTER_COLUMNS } from '../masterTable.js';

export const up = (db) =>
  sql`
    create table secrets (name text primary key, value text not null);

    create table users (
      id uuid primary key,
      email text not null unique,
      last_company_id uuid,
      created_at timestamptz not null default now()
    );

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      tries int not null,
      expires_at timestamptz not null
    );
    create index on sign_in_codes (expires_at);

    create table mail_counts (
      email text not null,
      allowance text not null,
      sent int not null,
      expires_at timestamptz not null,
      primary key (email, allowance)
    );
    create index on mail_counts (expires_at);

    create table companies (
      id uuid primary key,
      name text not null,
      currency text not null,
      currency_decimals int not null,
      time_zone text not null,
      lock_date date,
      last_move_seq bigint not null default 0,
      last_entry_seq bigint not null default 0,
      version int not null default 1,
      fingerprint text,
      created_at timestamptz not null default now()
    );

    create table members (
      ${MASTER_COLUMNS},
      user_id uuid not null references users,
      email text not null,
      role text not null,
      active boolean not null,
      unique (user_id, company_id)
    );

    create table refresh_tokens (
      token_hash text primary key,
      session_id uuid not null,
      generation int not null,
      user_id uuid not null references users,
      company_id uuid,
      expires_at timestamptz not null
    );
    create index on refresh_tokens (session_id);
    create index on refresh_tokens (expires_at);
  `.execute(db);
