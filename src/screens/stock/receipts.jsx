import { isPositive } from '../../../domain/decimal';
import { goodsReceipt } from '../../../domain/documents/goodsReceipt';
import { OPEN_ORDER_STATUSES } from '../../../domain/documents/purchaseOrder';
import { dotted } from '../../../domain/words';
import { Card } from '../../components/Card';
import { DateField, TextField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import { PriceField, productSummary, QuantityField, ShelfField } from '../../components/form/LineFields';
import { ReferenceField } from '../../components/form/ReferenceField';
import { useValue } from '../../components/form/scope';
import { useFilledFrom } from '../../hooks/useFilledFrom';
import { Waiting } from '../../components/States';
import { useCan, useFormat } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';

/** A receipt for everything that is still outstanding on an order. */
const receiptFor = ({ number, warehouseId, warehouseName, supplierName, lines }) => ({
  poNumber: number,
  warehouseId,
  warehouseName,
  supplierName,
  lines: lines
    .map(({ productId, productName, productCode, unitId, unitCode, outstandingQty: qty }, poLineIdx) => ({
      productId,
      productName,
      productCode,
      unitId,
      unitCode,
      poLineIdx,
      qty,
    }))
    .filter(({ qty }) => isPositive(qty)),
});

function ReceiptLine({ order }) {
  const format = useFormat();
  const ordered = order.lines[useValue('poLineIdx')] ?? {};
  return (
    <>
      <QuantityField
        label="Received"
        hint={`Outstanding: ${format.qty(ordered.outstandingQty, ordered.unitCode)}`}
      />
      <ShelfField />
      {useCan()('manage') && (
        <PriceField
          label="Billed price"
          placeholder="As ordered"
          hint={`Ordered at ${format.price(ordered.price)}, before tax`}
        />
      )}
    </>
  );
}

function ReceiptFields({ record }) {
  const read = useFilledFrom('poId', {
    pathOf: (id) => `/purchase-orders/${id}`,
    valuesFrom: receiptFor,
    record,
  });
  const order = !read.isWaiting && read.data;
  return (
    <>
      <Card title="Details">
        <ReferenceField
          name="poId"
          label="Purchase order"
          required
          filter={{ status: OPEN_ORDER_STATUSES.join() }}
          hint={order && dotted(order.supplierName, order.warehouseName)}
        />
        <DateField name="date" label="Date" required />
        <TextField name="note" label="Note" />
      </Card>
      {read.isWaiting && <Waiting read={read} />}
      {order && (
        <LineEditor
          summaryOf={productSummary}
          hint="Tap a line to change it, or to remove one that has not arrived."
        >
          <ReceiptLine order={order} />
        </LineEditor>
      )}
    </>
  );
}

export const returnablePath = (receiptId) => `/goods-receipts/${receiptId}/returnable`;

/** Reads what may go back, so that a return from a receipt once seen can be drafted with no signal. */
function ReadAheadForReturn({ document: { id, status } }) {
  useRead(useCan()('write:purchase-returns') && status === 'posted' ? returnablePath(id) : null);
  return null;
}

export const goodsReceipts = {
  ...goodsReceipt,
  title: 'Goods receipts',
  icon: 'package-down',
  emptyText: 'When goods arrive, receive them against their purchase order.',
  subjectOf: (receipt) => receipt.supplierName,
  factsOf: (receipt, format, opener) => [
    ['Order', receipt.poNumber, opener('purchase-orders', receipt.poId)],
    ['Invoice', receipt.total && format.money(receipt.total), opener('supplier-invoices', receipt.invoiceId)],
    ['Due', receipt.dueDate && format.date(receipt.dueDate)],
    ['Warehouse', receipt.warehouseName],
    ['Note', receipt.note],
  ],
  lineSummary: (line, format) => ({
    ...productSummary(line, format),
    note: line.amount && format.money(line.amount),
  }),
  followUps: ({ id, status, lines }) => [
    status === 'posted' &&
      lines.some((line) => !line.isService) && {
        label: 'Return goods',
        minor: true,
        entity: 'purchase-returns',
        params: { receiptId: id },
      },
  ],
  actions: {
    post: {
      explain: (receipt) =>
        `This brings the goods into ${receipt.warehouseName} and raises an invoice from ${receipt.supplierName}.`,
    },
  },
  Extras: ReadAheadForReturn,
  Fields: ReceiptFields,
};
