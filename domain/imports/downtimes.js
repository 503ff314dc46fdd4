import { choice, instant } from '../fields.js';
import { machineSchema, STOP_KINDS, stopSchema } from '../machines/schemas.js';

const time = { type: 'time', schema: instant, required: true };

export const downtimesImport = {
  name: 'downtimes',
  title: 'Downtime log',
  noun: 'stop',
  entity: 'downtimes',
  explain: "New machines and reasons are created. A time with no offset is the company's time.",
  columns: {
    machine: {
      title: 'machine',
      aliases: ['equipment', 'workstation'],
      schema: machineSchema.shape.name,
      required: true,
    },
    start: { ...time, title: 'start', aliases: ['start time', 'from', 'from time'] },
    end: { ...time, title: 'end', aliases: ['end time', 'to', 'to time'] },
    reason: {
      title: 'reason',
      aliases: ['stop reason', 'cause'],
      schema: stopSchema.shape.reason,
      hint: 'Unknown if blank',
    },
    kind: {
      title: 'kind',
      type: 'choice',
      schema: choice(STOP_KINDS),
      hint: "planned or unplanned; the reason's if blank",
    },
    note: { title: 'note', aliases: ['notes', 'remarks'], schema: stopSchema.shape.note },
  },
};
