import { typedDecimal } from '../../../domain/fields';
import { productsImport } from '../../../domain/imports/products';
import { productSchema } from '../../../domain/masters/catalog';
import { dotted } from '../../../domain/words';
import { Card } from '../../components/Card';
import { NumberField, SegmentsField, SwitchField, TextField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import { ReferenceField } from '../../components/form/ReferenceField';
import { useValue } from '../../components/form/scope';
import { importAction } from './import/importAction';

const TYPES = [
  { value: 'goods', label: 'Goods' },
  { value: 'service', label: 'Service' },
];

const ADD_UNIT = {
  entity: 'units',
  canAdd: true,
  lineOf: (unit) => ({ unitId: unit.id, unitCode: unit.code, factorToBase: '' }),
};

function ProductFields({ record }) {
  const baseUnit = useValue('baseUnitCode');
  const isGoods = useValue('type') === 'goods';
  return (
    <>
      <Card title="Product">
        <TextField name="code" label="Code" required autoCapitalize="characters" autoCorrect={false} />
        <TextField name="name" label="Name" required />
        <SegmentsField name="type" label="Type" options={TYPES} />
        <ReferenceField
          name="baseUnitId"
          label="Base unit"
          required
          canAdd
          hint="Choose the smallest unit you count in. It is fixed once the product is used."
        />
        <ReferenceField name="categoryId" label="Category" placeholder="None" canAdd />
      </Card>
      <LineEditor
        name="conversions"
        title="Extra units"
        noun="unit"
        hint="Larger units that you buy or deliver in, such as a box of 12."
        add={ADD_UNIT}
        summaryOf={(line, format) => ({
          title: line.unitCode,
          figure: format.qty(typedDecimal(line.factorToBase), baseUnit),
        })}
      >
        <NumberField name="factorToBase" label="One of these holds" required suffix={baseUnit} />
      </LineEditor>
      {isGoods && (
        <Card title="Stock">
          <NumberField
            name="reorderLevel"
            label="Reorder level"
            suffix={baseUnit}
            hint="Stock is low at or below this"
          />
          <ReferenceField name="defaultShelfId" label="Default shelf" placeholder="None" />
          <TextField name="barcode" label="Barcode" autoCapitalize="none" autoCorrect={false} />
          <NumberField name="weightKg" label="Weight" suffix={baseUnit ? `kg/${baseUnit}` : 'kg'} />
        </Card>
      )}
      {record && (
        <Card>
          <SwitchField
            name="archived"
            label="Archived"
            hint="Keeps its history, but is no longer offered on new lines"
          />
        </Card>
      )}
    </>
  );
}

export const products = {
  entity: 'products',
  title: 'Products',
  icon: 'package-variant-closed',
  emptyText: 'Add the goods you stock and the services you buy.',
  schema: productSchema,
  listActions: importAction(productsImport),
  blank: () => ({ type: 'goods', conversions: [] }),
  chips: { param: 'type', options: [{ label: 'All' }, ...TYPES] },
  cardOf: (product, format) => ({
    title: product.name,
    subtitle: dotted(product.code, product.categoryName),
    status: product.archived ? 'archived' : product.type === 'service' && 'service',
    facts: [
      ['Units', [product.baseUnitCode, ...product.conversions.map(({ unitCode }) => unitCode)].join(', ')],
      ['Reorder level', product.reorderLevel && format.qty(product.reorderLevel, product.baseUnitCode)],
    ],
  }),
  Fields: ProductFields,
};
