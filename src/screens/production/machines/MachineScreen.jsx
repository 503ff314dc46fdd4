import { oldestFirst, shiftsOn } from '../../../../domain/machines/workingHours';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { EmptyState, Loading } from '../../../components/States';
import { useCan, useToday } from '../../../hooks/useCompany';
import { MachineCard } from './MachineCard';
import { PeriodCards } from './PeriodCards';
import { StopsCard } from './StopsCard';
import { useMachines } from './useMachines';
import { useStopButton } from './useStopButton';
import { WeekSummary } from './WeekSummary';

function WorkingHoursCard({ schedules, onChange }) {
  const today = useToday();
  const coming = oldestFirst(schedules).filter(({ validFrom }) => validFrom > today);
  return (
    <Card title="Working hours">
      <WeekSummary shifts={shiftsOn(schedules, today)} />
      {coming.map((schedule) => (
        <WeekSummary key={schedule.validFrom} {...schedule} />
      ))}
      <Button icon="clock-edit-outline" label="Change working hours" onPress={onChange} />
    </Card>
  );
}

export function MachineScreen({ navigation, route }) {
  const id = route.params?.id;
  const can = useCan();
  const pages = useMachines();
  const { buttonFor, sheet } = useStopButton();
  const machine = pages.items?.find((each) => each.id === id);
  if (!machine) {
    return (
      <Screen title="Machine" read={pages}>
        {pages.isFetching ? (
          <Loading />
        ) : (
          <EmptyState
            icon="engine-off-outline"
            tone="muted"
            title="This machine has been deleted"
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </Screen>
    );
  }

  const button = buttonFor(machine);
  const edit = () => navigation.push('machines/form', { id });
  const actions = [
    {
      icon: 'format-list-bulleted',
      label: 'Whole log',
      onPress: () => navigation.push('downtimes', { machineId: id, about: machine.name }),
    },
    { icon: 'pencil-outline', label: 'Edit', onPress: edit },
  ];
  const keepsMachines = can('write:machines');
  return (
    <Screen
      title={machine.name}
      read={pages}
      actions={keepsMachines ? actions : []}
      footer={button && <Button kind="main" {...button} />}
    >
      <MachineCard machine={machine} />
      {keepsMachines && (
        <>
          <PeriodCards machine={machine} />
          <StopsCard
            title="Coming planned stops"
            machine={machine}
            filters={{ status: 'coming' }}
            emptyText="Plan maintenance and holidays here, so that they do not count against availability."
            add={{ label: 'Plan a stop', kind: 'planned' }}
          />
          <WorkingHoursCard schedules={machine.schedules} onChange={edit} />
        </>
      )}
      {sheet}
    </Screen>
  );
}
