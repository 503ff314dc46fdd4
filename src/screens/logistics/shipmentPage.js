import { indexBy } from '../../../domain/collections';
import { dotted } from '../../../domain/words';
import { readEveryPage } from '../../api/everyPage';
import { printedSignatures, printedTable } from '../../components/export/printedPage';

const COLUMNS = [{ label: 'Code' }, { label: 'Product' }, { label: 'Quantity', figure: true }];

export function shipmentFacts({ status, driverLabel, departAt, arriveAt, weightKg, capacityKg }, format) {
  const ofCapacity = capacityKg ? ` of ${format.qty(capacityKg, 'kg')}` : '';
  return [
    ['Driver', driverLabel],
    ['Weight', weightKg && format.qty(weightKg, 'kg') + ofCapacity],
    [status === 'planned' ? 'Planned departure' : 'Departed', departAt && format.dateTime(departAt)],
    [status === 'delivered' ? 'Arrived' : 'Expected arrival', arriveAt && format.dateTime(arriveAt)],
  ];
}

async function notesWithLines({ id: shipmentId, deliveryNoteIds }) {
  const { rows: notes } = await readEveryPage('/delivery-notes', { params: { shipmentId } });
  const byId = indexBy(notes);
  return deliveryNoteIds.flatMap((id) => byId.get(id) ?? []);
}

const noteSections = (note, format) => [
  printedTable({
    title: dotted(note.number, note.customerName, note.destination),
    columns: COLUMNS,
    rows: note.lines.map((line) => [line.productCode, line.productName, format.qty(line.qty, line.unitCode)]),
  }),
  printedSignatures(['Received by', 'Date']),
];

/** The driver's paper: the goods for each stop, with a line for the customer to sign. */
export const shipmentPage = async (shipment, format) => ({
  title: shipment.number ? `Shipment ${shipment.number}` : 'Planned shipment',
  facts: [
    ['Date', format.date(shipment.date)],
    ['Vehicle', shipment.vehiclePlate],
    ...shipmentFacts(shipment, format),
  ],
  sections: (await notesWithLines(shipment)).flatMap((note) => noteSections(note, format)),
});
