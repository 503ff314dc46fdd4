import { useEffect, useState } from 'react';
import { min, priceText, sum } from '../../../domain/decimal';
import { typedDecimal } from '../../../domain/fields';
import { allocate } from '../../../domain/purchasing/invoices';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField, Labelled, NumberField, TextField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import { ReferenceField } from '../../components/form/ReferenceField';
import { useField, useSetValues, useValue } from '../../components/form/scope';
import { useAccounts } from '../../hooks/useAccounts';
import { useFilledFrom } from '../../hooks/useFilledFrom';
import { Stack } from '../../components/Layout';
import { ListRow } from '../../components/list/ListRow';
import { RecordCard } from '../../components/list/RecordCard';
import { Notice } from '../../components/Notice';
import { Select } from '../../components/Select';
import { Waiting } from '../../components/States';
import { useCompany, useFormat } from '../../hooks/useCompany';
import { usePages, useRead } from '../../hooks/useRead';

// A code is trimmed, so none can be equal to this.
const NEW_ACCOUNT = { value: ' new', label: 'Another cash or bank account' };

function AccountField() {
  const { value, onChange, error } = useField('accountCode');
  const [isAdding, setAdding] = useState(false);
  const accounts = useAccounts().filter(({ key }) => !key || key === 'cash');
  const isNew = isAdding || Boolean(value && !accounts.some((account) => account.value === value));
  const banks = accounts.filter(({ key }) => !key);

  function choose(code) {
    setAdding(code === NEW_ACCOUNT.value);
    onChange(code === NEW_ACCOUNT.value ? null : code);
  }
  return (
    <>
      <Labelled label="Paid from" error={!isNew && error}>
        <Select
          label="Paid from"
          blank="Cash"
          options={[...banks, NEW_ACCOUNT]}
          value={isNew ? NEW_ACCOUNT.value : value}
          onChange={choose}
        />
      </Labelled>
      {isNew && (
        <TextField
          name="accountCode"
          label="Account code"
          hint="As in your chart of accounts. Left blank, it is cash."
          autoCorrect={false}
        />
      )}
    </>
  );
}

const AmountField = (props) => (
  <NumberField name="amount" label="Amount" required suffix={useCompany().currency} {...props} />
);

const invoiceSummary = (invoice, format) => ({
  title: invoice.number,
  subtitle: `Due ${format.date(invoice.dueDate)}`,
  figure: format.money(invoice.balance),
});

/** The supplier's open invoices, with what the amount typed so far would pay on each. */
function OldestFirst({ supplierId }) {
  const format = useFormat();
  const pages = usePages('/supplier-invoices', { supplierId, status: 'open', limit: 5 });
  const amount = typedDecimal(useValue('amount')) ?? '0';
  if (!pages.items) return <Waiting read={pages} />;
  if (!pages.items.length) return <Notice>Nothing is owed to this supplier.</Notice>;
  const { allocations } = allocate(amount, pages.items);
  return (
    <Card title="Paid oldest first">
      <Stack>
        {pages.items.map((invoice, index) => (
          <ListRow
            key={invoice.id}
            {...invoiceSummary(invoice, format)}
            figure={format.money(allocations[index]?.amount)}
            note={`of ${format.money(invoice.balance)}`}
          />
        ))}
      </Stack>
      {pages.hasMore && <Button kind="plain" label="Show more" onPress={pages.loadMore} />}
    </Card>
  );
}

/** Allocated by hand, the payment is for the sum of its parts. */
function AllocatedTotal() {
  const total = sum(useValue('allocations'), ({ amount }) => typedDecimal(amount) ?? '0');
  const amount = priceText(total, useCompany().currencyDecimals);
  const isInStep = useValue('amount') === amount;
  const setValues = useSetValues();
  useEffect(() => {
    if (!isInStep) setValues({ amount });
  });
  return <RecordCard title="Total to pay" figure={useFormat().money(total)} />;
}

function AllocationLine() {
  const format = useFormat();
  const invoiceId = useValue('invoiceId');
  const { data: invoice } = useRead(invoiceId && `/supplier-invoices/${invoiceId}`);
  return <AmountField hint={invoice && `Open: ${format.money(invoice.balance)}`} />;
}

const allocationTo = ({ id, number, balance }, amount = balance) => ({
  invoiceId: id,
  invoiceNumber: number,
  amount,
});

const paymentOf = (invoice) => ({
  supplierId: invoice.supplierId,
  supplierName: invoice.supplierName,
  allocations: [allocationTo(invoice)],
});

export function PaymentFields() {
  const format = useFormat();
  const { currencyDecimals } = useCompany();
  const setValues = useSetValues();
  const supplierId = useValue('supplierId');
  const amount = typedDecimal(useValue('amount'));
  const isByHand = useValue('allocations').length > 0;
  const { data: payables } = useRead(supplierId && '/reports/payables', { supplierId });
  const start = useFilledFrom('fromInvoice', {
    pathOf: (id) => `/supplier-invoices/${id}`,
    valuesFrom: paymentOf,
  });
  if (start.isWaiting) return <Waiting read={start} />;

  const addInvoice = {
    entity: 'supplier-invoices',
    filter: { supplierId, status: 'open' },
    summaryOf: invoiceSummary,
    lineOf: (invoice) =>
      amount && !isByHand
        ? allocationTo(invoice, priceText(min(amount, invoice.balance), currencyDecimals))
        : allocationTo(invoice),
  };
  return (
    <>
      <Card title="Details">
        <ReferenceField
          name="supplierId"
          label="Supplier"
          required
          hint={payables && `Owed: ${format.money(payables.totals.balance)}`}
          onPick={({ id }) => id !== supplierId && setValues({ allocations: [] })}
        />
        {!isByHand && <AmountField />}
        <DateField name="date" label="Date" required />
        <AccountField />
        <TextField name="note" label="Note" placeholder="Such as a cheque number" />
      </Card>
      {supplierId ? (
        <>
          {!isByHand && <OldestFirst supplierId={supplierId} />}
          <LineEditor
            name="allocations"
            title="Allocate by hand"
            noun="invoice"
            hint={!isByHand && 'Add invoices to pay those instead of the oldest.'}
            add={addInvoice}
            summaryOf={(line) => ({
              title: line.invoiceNumber,
              figure: format.price(typedDecimal(line.amount)),
            })}
          >
            <AllocationLine />
          </LineEditor>
          {isByHand && <AllocatedTotal />}
        </>
      ) : null}
    </>
  );
}
