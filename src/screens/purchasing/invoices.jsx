import { isPositive, ZERO } from '../../../domain/decimal';
import { INVOICE_STATUSES } from '../../../domain/purchasing/invoices';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { ListRow } from '../../components/list/ListRow';
import { RecordCard } from '../../components/list/RecordCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useCompany';
import { useOpener } from '../../hooks/useOpener';
import { useRead } from '../../hooks/useRead';
import { statusChips } from '../shared/describe';
import { RecordListScreen } from '../shared/RecordListScreen';

function InvoiceScreen({ navigation, route }) {
  const format = useFormat();
  const opener = useOpener();
  const read = useRead(`/supplier-invoices/${route.params.id}`);
  const invoice = read.data;
  if (!invoice) return <Screen title="Supplier invoice" read={read} />;

  const deduction = (amount) => isPositive(amount) && format.money(ZERO.minus(amount));
  const listOf = (entity, filter) => () =>
    navigation.push(entity, { ...filter, status: 'posted', about: `On ${invoice.number}` });
  const pay = () => navigation.push('supplier-payments/form', { fromInvoice: invoice.id });
  return (
    <Screen
      title={invoice.number}
      subtitle="Supplier invoice"
      read={read}
      footer={isPositive(invoice.balance) && <Button kind="main" label="Pay this invoice" onPress={pay} />}
    >
      {invoice.void && <Notice>Its receipt was reversed, so nothing is owed.</Notice>}
      <RecordCard
        title={invoice.supplierName}
        subtitle={format.date(invoice.date)}
        status={invoice.status}
        facts={[
          ['Due', format.date(invoice.dueDate)],
          ['Receipt', invoice.receiptNumber, opener('goods-receipts', invoice.receiptId)],
        ]}
      />
      <Card>
        <Facts
          facts={[
            ['Invoiced', format.money(invoice.amount)],
            [
              'Returned',
              deduction(invoice.returned),
              listOf('purchase-returns', { receiptId: invoice.receiptId }),
            ],
            ['Paid', deduction(invoice.paid), listOf('supplier-payments', { invoiceId: invoice.id })],
            ['Settled by credit', deduction(invoice.credited)],
            ['Became credit', isPositive(invoice.excess) && format.signedMoney(invoice.excess)],
          ]}
        />
        <ListRow title="Left to pay" figure={format.money(invoice.balance)} />
      </Card>
    </Screen>
  );
}

const description = {
  entity: 'supplier-invoices',
  title: 'Supplier invoices',
  icon: 'receipt-text-outline',
  emptyText: 'Posting a goods receipt raises its invoice.',
  chips: statusChips(INVOICE_STATUSES),
  listParams: { newestFirst: true },
  cardOf: (invoice, format) => ({
    title: invoice.number,
    subtitle: invoice.supplierName,
    status: invoice.status,
    facts: [
      ['Due', format.date(invoice.dueDate)],
      ['Invoiced', format.money(invoice.amount)],
      ['Left to pay', isPositive(invoice.balance) && format.money(invoice.balance)],
    ],
  }),
};

const { entity, title, icon } = description;
const permission = `read:${entity}`;

/** Only posting makes an invoice, so it has no form. */
export const invoiceScreens = [
  { name: entity, component: RecordListScreen, permission, props: { description }, menu: { title, icon } },
  { name: `${entity}/view`, component: InvoiceScreen, permission },
];
