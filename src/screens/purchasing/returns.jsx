import { purchaseReturn } from '../../../domain/documents/purchaseReturn';
import { dotted } from '../../../domain/words';
import { Card } from '../../components/Card';
import { DateField, TextField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import { productSummary, QuantityField, ShelfField } from '../../components/form/LineFields';
import { ReferenceField } from '../../components/form/ReferenceField';
import { useValue } from '../../components/form/scope';
import { useFilledFrom } from '../../hooks/useFilledFrom';
import { Waiting } from '../../components/States';
import { useFormat } from '../../hooks/useCompany';
import { goodsReceipts, returnablePath } from '../stock/receipts';

const lineOf = ({ id, ...goods }) => ({ ...goods, qty: '' });

// Where only one product can go back, there is nothing to choose.
const returnFrom = ({ items, nextCursor, ...receipt }) => ({
  ...receipt,
  lines: items.length === 1 ? items.map(lineOf) : [],
});

function ReturnLine({ returnable }) {
  const format = useFormat();
  const productId = useValue('productId');
  const { qty = '0', unitCode } = returnable.find((goods) => goods.productId === productId) ?? {};
  return (
    <>
      <QuantityField hint={`Left to return: ${format.qty(qty, unitCode)}`} />
      <ShelfField />
    </>
  );
}

function ReturnFields({ record }) {
  const read = useFilledFrom('receiptId', { pathOf: returnablePath, valuesFrom: returnFrom, record });
  const receipt = !read.isWaiting && read.data;
  return (
    <>
      <Card title="Details">
        <ReferenceField
          name="receiptId"
          label="Goods receipt"
          required
          filter={{ status: 'posted' }}
          hint={receipt && dotted(receipt.supplierName, receipt.warehouseName)}
        />
        <DateField name="date" label="Date" required />
        <TextField name="reason" label="Reason" />
      </Card>
      {read.isWaiting && <Waiting read={read} />}
      {receipt && (
        <LineEditor
          summaryOf={productSummary}
          hint={!receipt.items.length && 'Nothing on this receipt is left to return.'}
          add={{
            entity: 'products',
            path: returnablePath(receipt.receiptId),
            summaryOf: productSummary,
            lineOf,
          }}
        >
          <ReturnLine returnable={receipt.items} />
        </LineEditor>
      )}
    </>
  );
}

export const purchaseReturns = {
  ...purchaseReturn,
  title: 'Purchase returns',
  icon: 'keyboard-return',
  emptyText: 'Send goods back from a receipt, and its invoice goes down.',
  subjectOf: (document) => document.supplierName,
  factsOf: (document, format, opener) => [
    ['Receipt', document.receiptNumber, opener('goods-receipts', document.receiptId)],
    [
      'Off the invoice',
      document.total && format.money(document.total),
      opener('supplier-invoices', document.invoiceId),
    ],
    ['Warehouse', document.warehouseName],
    ['Reason', document.reason],
  ],
  lineSummary: goodsReceipts.lineSummary,
  actions: {
    post: {
      explain: ({ warehouseName, supplierName }) =>
        `This takes the goods out of ${warehouseName} and reduces the invoice from ${supplierName}. What was already paid for them becomes credit.`,
    },
  },
  Fields: ReturnFields,
};
