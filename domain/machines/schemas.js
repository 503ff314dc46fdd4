import { z } from 'zod';
import { firstRepeat } from '../collections.js';
import { choice, date, flag, id, instant, list, optional, text, wholeNumber } from '../fields.js';

export const MACHINE_STATUSES = ['down', 'running', 'idle'];

export const STOP_KINDS = ['unplanned', 'planned'];

const CLOCK_MESSAGE = 'Enter a time as HH:MM';
const clock = (pattern) => z.string(CLOCK_MESSAGE).regex(pattern, CLOCK_MESSAGE);

const shiftSchema = z.object({
  day: wholeNumber(1, 7),
  start: clock(/^([01]\d|2[0-3]):[0-5]\d$/),
  end: clock(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/),
});

const schedule = z.object({ validFrom: date, shifts: list(shiftSchema, { most: 70, noun: 'shift' }) });

const schedules = list(schedule, { most: 500, noun: 'schedule' }).refine(
  (all) => firstRepeat(all, ({ validFrom }) => validFrom) < 0,
  'Two sets of working hours start on the same date',
);

export const machineSchema = z.object({
  name: text(),
  schedules: optional(schedules, []),
  archived: optional(flag, false),
});

export const reasonSchema = z.object({
  name: text(),
  kind: optional(choice(STOP_KINDS), 'unplanned'),
  archived: optional(flag, false),
});

/** A stop with no `kind` takes its reason's. */
export const stopSchema = z.object({
  machineId: id,
  start: instant,
  end: optional(instant),
  reason: text(),
  kind: optional(choice(STOP_KINDS)),
  note: optional(text(2000)),
});

/** `sentAt` marks the times as those of taps, read from a clock that may be wrong. */
export const sentStopSchema = stopSchema.extend({ sentAt: optional(instant) });

/** `stop` is for one that began with no signal, so that the server can judge it whole. */
export const endingSchema = z.object({
  end: optional(instant),
  sentAt: optional(instant),
  stop: optional(stopSchema.omit({ end: true })),
});
