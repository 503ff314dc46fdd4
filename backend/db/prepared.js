// In the embedded database, parsing and planning a statement costs more than running it for a few lines.
import pg from 'pg';

const MARK = '/* prepared */ ';

/**
 * Gives the rows of a statement that every posting runs. The embedded database plans it once, so its plan must suit
 * any number of lines. A PostgreSQL server plans it each time, which keeps connection poolers working.
 */
export async function runPrepared(db, statement) {
  const compiled = statement.compile(db);
  return (await db.executeQuery({ ...compiled, sql: MARK + compiled.sql })).rows;
}

export class PreparingClient extends pg.Client {
  #names = new Map();

  query(text, ...rest) {
    if (!text.startsWith?.(MARK)) return super.query(text, ...rest);
    if (!this.#names.has(text)) this.#names.set(text, `statement${this.#names.size}`);
    return super.query({ name: this.#names.get(text), text }, ...rest);
  }
}
