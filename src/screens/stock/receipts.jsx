import { useEffect } from 'react';
import { isPositive } from '../../../domain/decimal';
import { goodsReceipt } from '../../../domain/documents/goodsReceipt';
import { OPEN_ORDER_STATUSES } from '../../../domain/documents/purchaseOrder';
import { Card } from '../../components/Card';
import { DateField, TextField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import { PriceField, productSummary, QuantityField, ShelfField } from '../../components/form/LineFields';
import { ReferenceField } from '../../components/form/ReferenceField';
import { useSetValues, useValue } from '../../components/form/scope';
import { dotted } from '../../components/list/RecordCard';
import { Waiting } from '../../components/States';
import { useCan, useFormat } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';

/** A receipt for everything that is still outstanding on an order. */
const receiptFor = ({ id, number, warehouseId, warehouseName, supplierName, lines }) => ({
  filledFrom: id,
  poNumber: number,
  warehouseId,
  warehouseName,
  supplierName,
  lines: lines
    .map(({ productId, productName, productCode, unitId, unitCode, outstandingQty: qty }, poLineIdx) => ({
      ...{ productId, productName, productCode, unitId, unitCode },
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
  const poId = useValue('poId');
  const isFilled = (useValue('filledFrom') ?? record?.poId) === poId;
  const read = useRead(poId && `/purchase-orders/${poId}`);
  const order = read.data;
  const setValues = useSetValues();
  useEffect(() => {
    if (!isFilled && order && read.isSettled) setValues(receiptFor(order));
  });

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
      {order && isFilled ? (
        <LineEditor
          summaryOf={productSummary}
          hint="Tap a line to change it, or to remove one that has not arrived."
        >
          <ReceiptLine order={order} />
        </LineEditor>
      ) : (
        Boolean(poId) && <Waiting read={read} />
      )}
    </>
  );
}

export const goodsReceipts = {
  ...goodsReceipt,
  title: 'Goods receipts',
  icon: 'package-down',
  emptyText: 'When goods arrive, receive them against their purchase order.',
  subjectOf: (receipt) => receipt.supplierName,
  factsOf: (receipt, format, opener) => [
    ['Order', receipt.poNumber, opener('purchase-orders', receipt.poId)],
    ['Invoice', receipt.total && format.money(receipt.total)],
    ['Due', receipt.dueDate && format.date(receipt.dueDate)],
    ['Warehouse', receipt.warehouseName],
    ['Note', receipt.note],
  ],
  lineSummary: (line, format) => ({
    ...productSummary(line, format),
    note: line.amount && format.money(line.amount),
  }),
  actions: {
    post: {
      explain: (receipt) =>
        `This brings the goods into ${receipt.warehouseName} and raises an invoice from ${receipt.supplierName}.`,
    },
  },
  Fields: ReceiptFields,
};
