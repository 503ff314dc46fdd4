import { choice, id } from '../../domain/fields.js';
import { endingSchema, sentStopSchema, STOP_KINDS } from '../../domain/machines/schemas.js';
import { downtime } from '../../domain/reports/downtime.js';
import { machines, reasons } from '../services/machines/masters.js';
import { stopsOfOrder } from '../services/machines/orderStops.js';
import { readDowntime } from '../services/machines/report.js';
import { listStops, STOP_STATUSES } from '../services/machines/stopList.js';
import { createStop, deleteStop, endStop, readStop, updateStop } from '../services/machines/stops.js';
import { machineTimeline } from '../services/machines/timeline.js';
import { masterRoutes } from './shared/masterRoutes.js';
import { recordRoutes } from './shared/recordRoutes.js';
import { reportRoute } from './shared/reportRoute.js';
import { DATE_RANGE, listQuery, queryOf } from './shared/schemas.js';

export const machineRoutes = [
  ...[machines, reasons].flatMap(masterRoutes),
  reportRoute(downtime, readDowntime),
  ...recordRoutes(
    { entity: 'downtimes', schema: sentStopSchema },
    listQuery({
      ...DATE_RANGE,
      machineId: id,
      reasonId: id,
      kind: choice(STOP_KINDS),
      status: choice(STOP_STATUSES),
    }),
    { list: listStops, read: readStop, create: createStop, update: updateStop, remove: deleteStop },
  ),
  {
    method: 'post',
    path: '/downtimes/:id/end',
    permission: 'write:downtimes',
    summary: 'End a stop: the machine is running again',
    body: endingSchema,
    handle: (context, input) => endStop(context, input.id, input.body),
  },
  {
    method: 'get',
    path: '/downtimes/:id/history',
    permission: 'read:downtimes',
    summary: 'A stop with every change made to it, even once it is deleted',
    handle: (context, input) => readStop(context, input.id, { evenDeleted: true }),
  },
  {
    method: 'get',
    path: '/machines/:id/timeline',
    permission: 'read:downtimes',
    summary: "A machine's running, idle and stopped time day by day, with its figures",
    query: queryOf(DATE_RANGE),
    handle: (context, input) => machineTimeline(context, input.id, input.query),
  },
  {
    method: 'get',
    path: '/production-orders/:id/stops',
    permission: 'read:downtimes',
    summary: 'The stops during a production order, and the hours they cost',
    handle: (context, input) => stopsOfOrder(context, input.id),
  },
];
