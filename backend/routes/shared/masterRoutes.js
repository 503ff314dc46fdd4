import { text } from '../../../domain/fields.js';
import {
  createRecord,
  deleteRecord,
  listRecords,
  readRecord,
  updateRecord,
} from '../../services/masters/records.js';
import { recordRoutes } from './recordRoutes.js';
import { listQuery } from './schemas.js';

export const masterRoutes = (master) =>
  recordRoutes(master, listQuery({ ...master.filters, parts: text(16) }), {
    list: (context, query) => listRecords(context, master, query),
    create: (context, body) => createRecord(context, master, body),
    read: (context, id) => readRecord(context, master, id),
    update: (context, id, body) => updateRecord(context, master, id, body),
    remove: (context, id) => deleteRecord(context, master, id),
  });
