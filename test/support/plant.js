import { Company } from './company.js';

/** An instant some minutes from now: `inMinutes(-30)` is half an hour ago. */
export const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

/** A company with one `machine`, the Filler. */
export class Plant extends Company {
  static async open(server, settings) {
    const plant = await super.open(server, settings);
    plant.machine = await plant.post('/machines', { name: 'Filler' });
    return plant;
  }

  /** The body of a breakdown of the Filler. A time written as `2026-01-31 20:00` is in UTC. */
  stopOf(start, end, fields) {
    const asInstant = (time) => time?.replace(/ (\d\d:\d\d)$/, 'T$1:00Z');
    return {
      machineId: this.machine.id,
      reason: 'Breakdown',
      start: asInstant(start),
      end: asInstant(end),
      ...fields,
    };
  }

  stop = (...stop) => this.post('/downtimes', this.stopOf(...stop));

  refusedStop = (status, ...stop) => this.refused(status, 'POST /downtimes', this.stopOf(...stop));

  async status() {
    return (await this.get(`/machines/${this.machine.id}`)).status;
  }

  timeline = (from, to = from) => this.get(`/machines/${this.machine.id}/timeline?from=${from}&to=${to}`);
}
