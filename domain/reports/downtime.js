const hours = (key, label, explain) => ({ key, label, explain, kind: 'hours' });

/** A step of the calculation, which paper has room for and a phone's table has not. */
const step = (column) => ({ ...column, offTable: true, onPaper: true });

export const DOWNTIME_FIGURES = [
  {
    key: 'availabilityPct',
    label: 'Availability',
    kind: 'percent',
    lead: true,
    explain: 'Uptime ÷ (scheduled − planned)',
  },
  hours('downtimeHours', 'Downtime', 'All stop time, in or out of working hours'),
  step({ key: 'stops', label: 'Stops', kind: 'count', explain: 'Stops with any time in the period' }),
  step(hours('scheduledHours', 'Scheduled', 'Working hours, up to now')),
  step(hours('plannedHours', 'Planned', 'Planned stops inside working hours')),
  step(hours('unplannedHours', 'Unplanned', 'Unplanned stops inside working hours')),
  step(hours('uptimeHours', 'Uptime', 'Scheduled − planned − unplanned')),
  { key: 'failures', label: 'Failures', kind: 'count', explain: 'Unplanned stops that began in the period' },
  hours('mtbfHours', 'MTBF', 'Time between failures: uptime ÷ failures'),
  hours('mttrHours', 'MTTR', 'Time to repair: mean of ended failures'),
];

export const downtime = {
  name: 'downtime',
  title: 'Downtime',
  icon: 'engine-off-outline',
  summary: 'Downtime, availability, MTBF and MTTR by machine, with reasons ranked and hours per day',
  emptyText: 'Add a machine under Production, or import an old log.',
  filters: ['period', 'machineId'],
  period: 'This month',
  columns: [{ key: 'machineName', label: 'Machine' }, ...DOWNTIME_FIGURES],
  explained: DOWNTIME_FIGURES,
  charts: [
    { key: 'machines', title: 'Downtime by machine', kind: 'hours', shape: 'ranked' },
    { key: 'reasons', title: 'Reasons', kind: 'hours', shape: 'ranked', most: 20 },
    {
      key: 'days',
      title: 'Hours down',
      kind: 'hours',
      shape: 'timeline',
      stacked: true,
      series: [
        { key: 'unplannedHours', label: 'Unplanned', tone: 'danger' },
        { key: 'plannedHours', label: 'Planned', tone: 'action' },
      ],
    },
  ],
  opens: ({ machineId, machineName }, { from, to }) => [
    'downtimes',
    {
      machineId,
      from,
      to,
      about: [machineName, from && `from ${from}`, to && `to ${to}`].filter(Boolean).join(' '),
    },
  ],
};
