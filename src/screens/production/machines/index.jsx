import { downtimesImport } from '../../../../domain/imports/downtimes';
import { machineSchema, reasonSchema, stopSchema } from '../../../../domain/machines/schemas';
import { capitalized } from '../../../../domain/words';
import { Card } from '../../../components/Card';
import { SegmentsField, SwitchField, TextField } from '../../../components/form/Fields';
import { importAction } from '../../master/import/importAction';
import { masterScreens, statusChips } from '../../shared/describe';
import { BoardScreen } from './BoardScreen';
import { MachineFields } from './MachineFields';
import { MachineScreen } from './MachineScreen';
import { StopFields, StopForm } from './StopForm';
import { StopScreen } from './StopScreen';
import { KIND_OPTIONS, stopSummary } from './stopSummary';

const machines = {
  entity: 'machines',
  title: 'Machines',
  icon: 'engine-outline',
  emptyText: 'Add a machine, and log each of its stops in two taps.',
  schema: machineSchema,
  blank: () => ({ schedules: [] }),
  Fields: MachineFields,
  List: BoardScreen,
  View: MachineScreen,
};

const stops = {
  entity: 'downtimes',
  title: 'Downtime log',
  icon: 'engine-off-outline',
  emptyText: 'Tap “Machine stopped” on the board, add a stop here, or import an old log.',
  schema: stopSchema,
  listActions: importAction(downtimesImport),
  chips: statusChips(['open', 'begun', 'coming', 'deleted']),
  cardOf: (stop, format) => ({
    ...stopSummary(stop, format),
    facts: [
      ['Machine', stop.machineName],
      ['Note', stop.note],
    ],
  }),
  formTitle: ({ id }) => (id ? 'Correct the stop' : 'New stop'),
  Fields: StopFields,
  Form: StopForm,
  View: StopScreen,
};

const reasons = {
  entity: 'downtime-reasons',
  title: 'Downtime reasons',
  icon: 'tag-text-outline',
  emptyText: 'Add the reasons that people choose from when a machine stops.',
  schema: reasonSchema,
  blank: () => ({ kind: 'unplanned' }),
  cardOf: ({ name, kind, archived }) => ({
    title: name,
    subtitle: capitalized(kind),
    status: archived && 'archived',
  }),
  Fields: ({ record }) => (
    <Card title="Reason">
      <TextField name="name" label="Name" required />
      <SegmentsField
        name="kind"
        label="Usual kind"
        options={KIND_OPTIONS}
        hint="Stops that are already logged keep theirs"
      />
      {record && (
        <SwitchField name="archived" label="Archived" hint="No longer offered when a machine stops" />
      )}
    </Card>
  ),
};

export const machineScreens = [machines, stops, reasons].flatMap(masterScreens);
