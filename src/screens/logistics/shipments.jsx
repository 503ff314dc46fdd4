import { shipment as shipmentType } from '../../../domain/documents/shipment';
import { counted, dotted } from '../../../domain/words';
import { Card } from '../../components/Card';
import { PdfButton } from '../../components/export/ShareButtons';
import { TextField } from '../../components/form/Fields';
import { InstantField } from '../../components/form/InstantField';
import { ReferenceField } from '../../components/form/ReferenceField';
import { ListRow } from '../../components/list/ListRow';
import { ShownRows } from '../../components/list/ShowMore';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useCompany';
import { useOpener } from '../../hooks/useOpener';
import { NotesField, noteSummary } from './NotesField';
import { shipmentFacts, shipmentPage } from './shipmentPage';

const Warnings = ({ shipment: { warnings } }) =>
  warnings.map((warning) => (
    <Notice key={warning} tone="warning">
      {warning}
    </Notice>
  ));

function Cargo({ document: shipment }) {
  const format = useFormat();
  const opener = useOpener();
  return (
    <>
      {!shipment.unsentStatus && <Warnings shipment={shipment} />}
      <Card title="Delivery notes">
        {!shipment.notes.length && <Notice>Every note in this shipment has been reversed.</Notice>}
        <ShownRows
          items={shipment.notes}
          renderItem={(note) => (
            <ListRow
              key={note.id}
              {...noteSummary(note)}
              figure={note.weightKg && format.qty(note.weightKg, 'kg')}
              note={note.isWeighed === false && 'Weights missing'}
              onPress={opener('delivery-notes', note.id)}
            />
          )}
        />
      </Card>
      {!shipment.unsentStatus && (
        <PdfButton
          icon="share-variant-outline"
          name={shipment.number ?? `shipment-${shipment.date}`}
          page={() => shipmentPage(shipment, format)}
        />
      )}
    </>
  );
}

const NOW_IF_EMPTY = 'Leave this empty if it is happening now';

export const shipments = {
  ...shipmentType,
  title: 'Shipments',
  icon: 'truck-delivery-outline',
  emptyText: 'Group posted delivery notes into one trip on a vehicle.',
  blank: (today) => ({ date: today, deliveryNoteIds: [], notes: [] }),
  subjectOf: (shipment) => dotted(shipment.vehiclePlate, counted(shipment.deliveryNoteIds.length, 'note')),
  factsOf: shipmentFacts,
  Extras: Cargo,
  actions: {
    depart: {
      done: 'sent off',
      explain: ({ vehiclePlate }) =>
        `The notes become shipped, and ${vehiclePlate} is on a trip until it arrives.`,
      Fields: ({ document }) => (
        <>
          <Warnings shipment={document} />
          <InstantField name="departAt" label="Departed" hint={NOW_IF_EMPTY} clearable />
        </>
      ),
    },
    arrive: {
      done: 'delivered',
      explain: ({ vehiclePlate }) => `The notes become delivered, and ${vehiclePlate} is available again.`,
      Fields: () => <InstantField name="arriveAt" label="Arrived" hint={NOW_IF_EMPTY} clearable />,
    },
  },
  Fields: () => (
    <>
      <NotesField />
      <Card title="Trip">
        <ReferenceField name="vehicleId" label="Vehicle" required canAdd filter={{ status: 'available' }} />
        <TextField name="driverLabel" label="Driver" autoCapitalize="words" />
        <InstantField name="departAt" label="Planned departure" clearable />
        <InstantField name="arriveAt" label="Expected arrival" clearable />
      </Card>
    </>
  ),
};
