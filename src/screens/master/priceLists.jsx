import { typedDecimal } from '../../../domain/fields';
import { priceListSchema } from '../../../domain/masters/priceList';
import { counted, dotted } from '../../../domain/words';
import { Card } from '../../components/Card';
import { DateField, TextField } from '../../components/form/Fields';
import { LineEditor, productLine } from '../../components/form/LineEditor';
import { ADD_ANY_PRODUCT, PriceField, UnitField } from '../../components/form/LineFields';
import { useToday } from '../../hooks/useCompany';

const priceSummary = (item, format) => ({
  title: item.productName,
  subtitle: dotted(item.productCode, item.validFrom && `from ${format.date(item.validFrom)}`),
  figure: format.price(typedDecimal(item.price)),
  note: `per ${item.unitCode}`,
});

function PriceListFields() {
  const today = useToday();
  const lineOf = (product) => ({ ...productLine(product), price: '', validFrom: today });
  return (
    <>
      <Card title="Price list">
        <TextField name="name" label="Name" required />
      </Card>
      <LineEditor
        name="items"
        title="Prices"
        noun="price"
        hint="To change a price from a later day, add the product again with that date."
        add={{ ...ADD_ANY_PRODUCT, lineOf }}
        summaryOf={priceSummary}
      >
        <UnitField />
        <PriceField required />
        <DateField name="validFrom" label="Valid from" required />
      </LineEditor>
    </>
  );
}

export const priceLists = {
  entity: 'price-lists',
  title: 'Price lists',
  icon: 'tag-outline',
  emptyText: 'Keep the prices you buy or sell at, and fill orders and van loads from them.',
  schema: priceListSchema,
  blank: () => ({ items: [] }),
  cardOf: ({ name, items }) => ({ title: name, subtitle: counted(items.length, 'price') }),
  Fields: PriceListFields,
};
