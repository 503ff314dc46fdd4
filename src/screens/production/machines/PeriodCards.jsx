import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { dayOf, shiftDay } from '../../../../domain/dates';
import { date } from '../../../../domain/fields';
import { DOWNTIME_FIGURES } from '../../../../domain/reports/downtime';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Segments } from '../../../components/Chips';
import { DateBox } from '../../../components/form/Box';
import { Row, Stack } from '../../../components/Layout';
import { ExplainedFigures } from '../../../components/report/ExplainedFigures';
import { Waiting } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useCompany, useFormat, useToday } from '../../../hooks/useCompany';
import { useRead } from '../../../hooks/useRead';
import { StopsCard } from './StopsCard';
import { Timeline } from './Timeline';
import { LIVE } from './useMachines';

const LENGTHS = [
  { value: 1, label: 'Day' },
  { value: 7, label: 'Week' },
];

/** Where the log ends before the days on show, as an imported one does, this leads to its last day. */
function LastStopButton({ machine, from, onPress }) {
  const { timeZone } = useCompany();
  const format = useFormat();
  const last = useRead('/downtimes', { machineId: machine.id, status: 'begun', limit: 1 }).data?.items[0];
  if (!last?.end || dayOf(last.end, timeZone) >= from) return null;
  const day = dayOf(last.start, timeZone);
  return <Button kind="plain" label={`Last stop: ${format.date(day)}`} onPress={() => onPress(day)} />;
}

/** A machine's timeline, figures and log, for a chosen day or week. */
export function PeriodCards({ machine }) {
  const today = useToday();
  const format = useFormat();
  const [typedDay, setDay] = useState(today);
  const [length, setLength] = useState(1);
  const day = date.safeParse(typedDay).data ?? today;
  const from = length === 1 ? day : shiftDay(day, 1 - getISODay(parseISO(day)));
  const to = shiftDay(from, length - 1);
  const about = `${length === 1 ? '' : 'Week of '}${format.date(from)}`;
  const read = useRead(`/machines/${machine.id}/timeline`, { from, to }, LIVE);

  function showDay(picked) {
    setDay(picked);
    setLength(1);
  }
  return (
    <>
      <Card>
        <Segments options={LENGTHS} value={length} onChange={setLength} />
        <Row>
          <IconButton icon="chevron-left" label="Earlier" onPress={() => setDay(shiftDay(day, -length))} />
          <Stack grow>
            <DateBox label="Day shown" value={typedDay} onChange={setDay} />
          </Stack>
          <IconButton icon="chevron-right" label="Later" onPress={() => setDay(shiftDay(day, length))} />
        </Row>
        {read.data ? <Timeline days={read.data.days} onPickDay={showDay} /> : <Waiting read={read} />}
        <LastStopButton machine={machine} from={from} onPress={setDay} />
      </Card>
      {read.data && (
        <Card
          title="Figures"
          aside={
            <Text size={14} tone="muted">
              {about}
            </Text>
          }
        >
          <ExplainedFigures columns={DOWNTIME_FIGURES} values={read.data.figures} />
        </Card>
      )}
      <StopsCard
        title="Log"
        about={about}
        machine={machine}
        filters={{ from, to, status: 'begun' }}
        emptyText={`No stops ${length === 1 ? 'on this day' : 'in this week'}.`}
        add={{ label: 'Add a past stop' }}
      />
    </>
  );
}
