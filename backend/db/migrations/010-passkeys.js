import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create table passkeys (
      id uuid primary key,
      user_id uuid not null references users,
      name text not null,
      credential_id text not null unique,
      public_key text not null,
      counter bigint not null,
      created_at timestamptz not null default now(),
      last_used_at timestamptz
    );
    create index on passkeys (user_id);

    -- A challenge for signing in has no user.
    create table passkey_challenges (
      challenge text primary key,
      user_id uuid references users,
      expires_at timestamptz not null
    );
    create index on passkey_challenges (expires_at);
  `.execute(db);
