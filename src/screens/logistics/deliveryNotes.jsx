import { deliveryNote } from '../../../domain/documents/deliveryNote';
import { Card } from '../../components/Card';
import { DateField, TextField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import { ADD_GOODS, productSummary, QuantityField, ShelfField } from '../../components/form/LineFields';
import { WarehouseField } from '../../components/form/ReferenceField';

export const deliveryNotes = {
  ...deliveryNote,
  title: 'Delivery notes',
  icon: 'package-up',
  emptyText: 'A delivery note takes goods out of stock for a customer.',
  subjectOf: (note) => note.customerName,
  factsOf: (note, _format, opener) => [
    ['Warehouse', note.warehouseName],
    ['Destination', note.destination],
    ['Shipment', note.shipmentId && (note.shipmentNumber ?? 'Planned'), opener('shipments', note.shipmentId)],
  ],
  lineSummary: productSummary,
  followUps: ({ id, status, shipmentId }) => [
    status === 'posted' &&
      !shipmentId && { label: 'Plan a shipment', entity: 'shipments', params: { fromNote: id } },
  ],
  actions: {
    post: {
      explain: (note) =>
        `This takes the goods out of ${note.warehouseName} for ${note.customerName}, at average cost.`,
    },
  },
  Fields: () => (
    <>
      <Card title="Details">
        <TextField name="customerName" label="Customer" required autoCapitalize="words" />
        <TextField name="destination" label="Destination" />
        <WarehouseField />
        <DateField name="date" label="Date" required />
      </Card>
      <LineEditor add={ADD_GOODS} summaryOf={productSummary}>
        <QuantityField availableIn="warehouseId" />
        <ShelfField />
      </LineEditor>
    </>
  ),
};
