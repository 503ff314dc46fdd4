import { purchaseRequest } from '../../../domain/documents/purchaseRequest';
import { Card } from '../../components/Card';
import { DateField, TextField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import { ADD_ANY_PRODUCT, productSummary, QuantityField } from '../../components/form/LineFields';

const lineSummary = (line, format) => ({
  ...productSummary(line, format),
  note: line.neededBy && `by ${format.date(line.neededBy)}`,
});

const notesOf = (request) =>
  'requestNote' in request
    ? [
        ['Note', request.requestNote],
        ['Answer', request.note],
      ]
    : [['Note', request.note]];

export const purchaseRequests = {
  ...purchaseRequest,
  title: 'Purchase requests',
  icon: 'clipboard-text-outline',
  emptyText: 'Ask for what is needed. Once approved, a request can be made into an order.',
  subjectOf: (request) => request.requestedByEmail ?? 'Your request',
  factsOf: (request, format, opener) => [
    ['Order', request.poNumber, opener('purchase-orders', request.poId)],
    ...notesOf(request),
  ],
  lineSummary,
  followUps: ({ id, status }) => [
    status === 'approved' && {
      label: 'Make an order',
      entity: 'purchase-orders',
      params: { fromRequest: id },
    },
  ],
  actions: {
    submit: {
      done: 'submitted',
      explain: () => 'An owner or an admin can then approve or reject it. It can no longer be edited.',
    },
    approve: {
      done: 'approved',
      explain: () => 'A purchaser can then make an order from it.',
      Fields: () => <TextField name="note" label="Note" />,
    },
    reject: {
      done: 'rejected',
      tone: 'danger',
      explain: () => 'A rejected request cannot be ordered. Say why.',
      Fields: () => <TextField name="note" label="Note" required />,
    },
  },
  Fields: () => (
    <>
      <Card title="Details">
        <DateField name="date" label="Date" required />
        <TextField name="note" label="Note" placeholder="What it is for" />
      </Card>
      <LineEditor add={ADD_ANY_PRODUCT} summaryOf={lineSummary}>
        <QuantityField />
        <DateField name="neededBy" label="Needed by" clearable />
      </LineEditor>
    </>
  ),
};
