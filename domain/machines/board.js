import { groupBy } from '../collections.js';

export const statusOf = ({ stops, runs }) => (stops.length ? 'down' : runs.length ? 'running' : 'idle');

/** Machines as they stand after these stops were begun or ended, in that order, which the server may not know yet. */
export function afterTaps(machines, tappedStops) {
  const byMachine = groupBy(tappedStops, ({ machineId }) => machineId);
  const applied = (stops, stop) => [...stops.filter(({ id }) => id !== stop.id), ...(stop.end ? [] : [stop])];
  return machines.map((machine) => {
    if (!byMachine.has(machine.id)) return machine;
    const stops = byMachine.get(machine.id).reduce(applied, machine.stops);
    return { ...machine, stops, status: statusOf({ ...machine, stops }) };
  });
}
