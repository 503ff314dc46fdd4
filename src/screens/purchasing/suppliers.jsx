import { supplierSchema } from '../../../domain/masters/supplier';
import { counted } from '../../../domain/words';
import { Card } from '../../components/Card';
import { NumberField, TextField } from '../../components/form/Fields';

export const suppliers = {
  entity: 'suppliers',
  title: 'Suppliers',
  icon: 'storefront-outline',
  emptyText: 'Add the companies that you buy from.',
  schema: supplierSchema,
  cardOf: ({ name, paymentTermDays: days }) => ({
    title: name,
    subtitle: days ? `Pay within ${counted(days, 'day')}` : 'Pay on receipt',
  }),
  Fields: () => (
    <Card title="Supplier">
      <TextField name="name" label="Name" required />
      <NumberField
        name="paymentTermDays"
        label="Payment terms"
        whole
        suffix="days"
        hint="From receipt until the invoice is due"
      />
    </Card>
  ),
};
