import { isShelfMove, transfer } from '../../../domain/documents/transfer';
import { dotted } from '../../../domain/words';
import { Card } from '../../components/Card';
import { DateField, TextField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import { ADD_GOODS, productSummary, QuantityField, ShelfField } from '../../components/form/LineFields';
import { WarehouseField } from '../../components/form/ReferenceField';

const lineSummary = (line, format) => ({
  ...productSummary(line, format),
  subtitle: dotted(
    line.productCode,
    line.fromShelfCode && `From ${line.fromShelfCode}`,
    line.toShelfCode && `To ${line.toShelfCode}`,
  ),
  note: line.value && format.money(line.value),
});

export const transfers = {
  ...transfer,
  title: 'Transfers',
  icon: 'swap-horizontal',
  emptyText: 'Send goods to another warehouse, or move them between shelves.',
  subjectOf: (document) =>
    isShelfMove(document)
      ? `Between shelves in ${document.fromWarehouseName}`
      : `${document.fromWarehouseName} to ${document.toWarehouseName}`,
  factsOf: (document, format) => [
    ['Value', document.value && format.money(document.value)],
    ['Received on', document.receivedOn && format.date(document.receivedOn)],
    ['Note', document.note],
  ],
  lineSummary,
  actions: {
    post: {
      explain: (document) =>
        isShelfMove(document)
          ? 'This moves the goods at once. Their cost and age stay the same.'
          : `This takes the goods out of ${document.fromWarehouseName}. They are in transit until ${document.toWarehouseName} receives them.`,
    },
    receive: {
      done: 'received',
      explain: ({ toWarehouseName }) =>
        `This brings all the goods into ${toWarehouseName}. If any were lost on the way, post an adjustment afterwards.`,
      initial: (_document, today) => ({ date: today }),
      Fields: () => <DateField name="date" label="Received on" required />,
    },
  },
  Fields: () => (
    <>
      <Card title="Details">
        <WarehouseField name="fromWarehouseId" label="From warehouse" />
        <WarehouseField
          name="toWarehouseId"
          label="To warehouse"
          hint="Choose the same warehouse to move goods between its shelves"
        />
        <DateField name="date" label="Date" required />
        <TextField name="note" label="Note" />
      </Card>
      <LineEditor add={ADD_GOODS} summaryOf={lineSummary}>
        <QuantityField availableIn="fromWarehouseId" shelfField="fromShelfId" />
        <ShelfField name="fromShelfId" label="From shelf" warehouseField="fromWarehouseId" />
        <ShelfField name="toShelfId" label="To shelf" warehouseField="toWarehouseId" />
      </LineEditor>
    </>
  ),
};
