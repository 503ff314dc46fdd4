import { supplierPayment } from '../../../domain/documents/supplierPayment';
import { listed } from '../../../domain/words';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/list/ListRow';
import { ShownRows } from '../../components/list/ShowMore';
import { useFormat } from '../../hooks/useCompany';
import { useOpener } from '../../hooks/useOpener';
import { PaymentFields } from './PaymentFields';

function Allocations({ document: { allocations } }) {
  const format = useFormat();
  const opener = useOpener();
  if (!allocations.length) return null;
  return (
    <Card title="Invoices">
      <ShownRows
        items={allocations}
        renderItem={({ invoiceId, invoiceNumber, amount }) => (
          <ListRow
            key={invoiceId}
            title={invoiceNumber}
            figure={format.money(amount)}
            onPress={opener('supplier-invoices', invoiceId)}
          />
        )}
      />
    </Card>
  );
}

function explainPayment({ amount, supplierName, accountCode, allocations }, format) {
  const invoices =
    listed(allocations.map(({ invoiceNumber }) => invoiceNumber)) || 'the oldest invoices first';
  return `This pays ${format.money(amount)} to ${supplierName} from account ${accountCode}, on ${invoices}.`;
}

export const supplierPayments = {
  ...supplierPayment,
  title: 'Supplier payments',
  icon: 'cash-multiple',
  emptyText: 'Pay a supplier, and the oldest invoices are settled first.',
  blank: (today) => ({ date: today, allocations: [] }),
  subjectOf: (payment) => payment.supplierName,
  factsOf: (payment, format) => [
    ['Amount', format.money(payment.amount)],
    ['From account', payment.accountCode],
    ['Note', payment.note],
  ],
  Extras: Allocations,
  actions: { post: { explain: explainPayment } },
  Fields: PaymentFields,
};
