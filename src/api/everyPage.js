import { LIMITS } from '../../domain/limits';
import { rowsByPage } from '../../domain/pages';
import { api } from './client';

/** Reads a list or a report to its end. Gives the `first` page, and all the `rows` as `rowOf` makes them. */
export async function readEveryPage(path, { params, scope, rowOf = (row) => row } = {}) {
  const pageAt = (cursor) => api.get(path, { scope, params: { ...params, cursor, limit: LIMITS.pageSize } });
  const first = await pageAt();
  const rows = [];
  for await (const page of rowsByPage(first, pageAt)) rows.push(...page.map(rowOf));
  return { first, rows };
}
