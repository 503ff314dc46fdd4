import { ENTITIES } from '../../../domain/references.js';
import { companyKey } from '../../db/sql.js';

export const tableFor = (entity) =>
  ENTITIES[entity]?.isDocument ? 'documents' : entity.replaceAll('-', '_');

/** Starts a query on one company's rows. `table` may carry an alias: `products as p`. */
export const fromCompany = ({ db, company }, table) =>
  db.selectFrom(table).where(`${table.split(' as ').pop()}.companyId`, '=', companyKey(company));

/** Narrows an update or a delete to one of the company's records. */
export const onRecord = (query, company, id) =>
  query.where('companyId', '=', companyKey(company)).where('id', '=', id);
