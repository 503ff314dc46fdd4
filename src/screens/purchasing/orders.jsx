import { useMemo } from 'react';
import { isPositive } from '../../../domain/decimal';
import { OPEN_ORDER_STATUSES, orderTotal, purchaseOrder } from '../../../domain/documents/purchaseOrder';
import { typedDecimal } from '../../../domain/fields';
import { dotted } from '../../../domain/words';
import { Card } from '../../components/Card';
import { DateField, NumberField, TextField } from '../../components/form/Fields';
import { FillPrices } from '../../components/form/FillPrices';
import { LineEditor } from '../../components/form/LineEditor';
import { ADD_ANY_PRODUCT, PriceField, productSummary, QuantityField } from '../../components/form/LineFields';
import { ReferenceField, WarehouseField } from '../../components/form/ReferenceField';
import { useValue } from '../../components/form/scope';
import { RecordCard } from '../../components/list/RecordCard';
import { useCompany, useFormat } from '../../hooks/useCompany';
import { useDebounced } from '../../hooks/useDebounced';
import { statusChips } from '../shared/describe';
import { OrderRequests } from './OrderRequests';

const isOpen = (order) => OPEN_ORDER_STATUSES.includes(order?.status);

function lineSummary(line, format, order) {
  const taxPct = typedDecimal(line.taxPct) ?? '0';
  const tax = isPositive(taxPct) ? ` + ${format.qty(taxPct)}%` : '';
  const price = typedDecimal(line.price);
  return {
    ...productSummary(line, format),
    subtitle: dotted(
      line.productCode,
      isOpen(order) && `${format.qty(line.outstandingQty, line.unitCode)} outstanding`,
    ),
    note: price ? `at ${format.price(price)}${tax}` : 'No price yet',
  };
}

function typedTotal(lines, decimals) {
  const figure = (typed) => typedDecimal(typed) ?? '0';
  const figuresOf = ({ qty, price, taxPct }) => ({
    qty: figure(qty),
    price: figure(price),
    taxPct: figure(taxPct),
  });
  return orderTotal(lines.map(figuresOf), decimals);
}

/** Added up in a pause, so that a keystroke takes no longer in a long order. */
function OrderTotal() {
  const lines = useDebounced(useValue('lines'));
  const { currencyDecimals } = useCompany();
  const total = useMemo(() => typedTotal(lines, currencyDecimals), [lines, currencyDecimals]);
  return <RecordCard title="Total with tax" figure={useFormat().money(total)} />;
}

export const purchaseOrders = {
  ...purchaseOrder,
  title: 'Purchase orders',
  icon: 'cart-outline',
  emptyText: 'Order from a supplier, then receive the goods against the order.',
  chips: statusChips(purchaseOrder.statuses, [{ value: OPEN_ORDER_STATUSES.join(), label: 'Open' }]),
  blank: (today) => ({ date: today, requestIds: [], requestNumbers: [], lines: [] }),
  subjectOf: (order) => order.supplierName,
  factsOf: (order, format, opener) => [
    ['Warehouse', order.warehouseName],
    ['Total', order.total && format.money(order.total)],
    ['Note', order.note],
    ...order.requestIds.map((id, index) => [
      'Request',
      order.requestNumbers[index],
      opener('purchase-requests', id),
    ]),
  ],
  lineSummary,
  followUps: (order) => [
    isOpen(order) && { label: 'Receive goods', entity: 'goods-receipts', params: { poId: order.id } },
  ],
  actions: {
    confirm: {
      done: 'confirmed',
      explain: (order, format) =>
        `This orders ${format.money(order.total)} from ${order.supplierName}. Nothing is posted until the goods are received.`,
    },
    cancel: { explain: () => 'Nothing can be received on a cancelled order.' },
    close: {
      label: 'Close order',
      done: 'closed',
      minor: true,
      explain: () => 'What has been received stays, and nothing more can be received on this order.',
    },
  },
  Fields: () => (
    <>
      <Card title="Details">
        <ReferenceField name="supplierId" label="Supplier" required canAdd />
        <WarehouseField />
        <DateField name="date" label="Date" required />
        <TextField name="note" label="Note" />
        <OrderRequests />
      </Card>
      <LineEditor add={ADD_ANY_PRODUCT} summaryOf={lineSummary}>
        <QuantityField />
        <PriceField required />
        <NumberField name="taxPct" label="Tax" suffix="%" placeholder="0" />
      </LineEditor>
      <FillPrices />
      <OrderTotal />
    </>
  ),
};
