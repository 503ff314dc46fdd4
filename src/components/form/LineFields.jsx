// The fields that the product lines of every document share.
import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { sum } from '../../../domain/decimal';
import { typedDecimal } from '../../../domain/fields';
import { LIMITS } from '../../../domain/limits';
import { dotted } from '../../../domain/words';
import { useCompany, useFormat } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';
import { Row } from '../Layout';
import { NumberField, SelectField } from './Fields';
import { productLine } from './LineEditor';
import { ReferenceField } from './ReferenceField';
import { useFormValue, usePath, useSetValues, useValue } from './scope';

// Long enough for the search sheet to close and give the focus up.
const FOCUS_DELAY_MS = 100;

/** The `add` of a LineEditor whose lines are goods, or goods and services. */
export const ADD_GOODS = {
  entity: 'products',
  filter: { type: 'goods', archived: false },
  lineOf: productLine,
};
export const ADD_ANY_PRODUCT = { ...ADD_GOODS, filter: { archived: false } };

/** A product line as a ListRow, whether saved or half typed. */
export const productSummary = (line, format) => ({
  title: line.productName,
  subtitle: dotted(line.productCode, line.shelfCode && `Shelf ${line.shelfCode}`),
  figure: format.qty(typedDecimal(line.qty), line.unitCode),
});

/** Shown only for a product that has more than one unit. */
export function UnitField() {
  const productId = useValue('productId');
  const { data: product } = useRead(productId && `/products/${productId}`);
  const setValues = useSetValues();
  if (!product?.conversions.length) return null;
  const options = [
    { value: product.baseUnitId, label: product.baseUnitCode },
    ...product.conversions.map(({ unitId, unitCode }) => ({ value: unitId, label: unitCode })),
  ];
  const nameUnit = (id) => setValues({ unitCode: options.find(({ value }) => value === id)?.label });
  return <SelectField name="unitId" label="Unit" grow options={options} onPick={nameUnit} />;
}

function useAvailable(warehouseField, shelfField) {
  const format = useFormat();
  const productId = useValue('productId');
  const shelfId = useValue(shelfField);
  const unit = useValue('productUnit');
  const warehouseId = useFormValue(warehouseField ?? 'warehouseId');
  const path = warehouseField && warehouseId && productId ? '/stock-balances' : null;
  const { data } = useRead(path, { productId, warehouseId, limit: LIMITS.pageSize });
  const held = data?.items.filter((balance) => !shelfId || balance.shelfId === shelfId);
  return (
    held &&
    `Available: ${format.qty(
      sum(held, (balance) => balance.qtyBase),
      unit,
    )}`
  );
}

/** Quantity and unit. `availableIn` names the form's warehouse field, to show what is in stock there. */
export function QuantityField({ name = 'qty', availableIn, shelfField = 'shelfId', ...props }) {
  const { setFocus, getValues } = useFormContext();
  const path = usePath(name);
  useEffect(() => {
    const timer = setTimeout(() => getValues(path) || setFocus(path), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [path, setFocus, getValues]);
  const hint = useAvailable(availableIn, shelfField);
  return (
    <Row align="flex-start">
      <NumberField
        name={name}
        label="Quantity"
        required
        grow
        suffix={useValue('unitCode')}
        hint={hint}
        {...props}
      />
      <UnitField />
    </Row>
  );
}

/** A price or a cost, per the line's unit. */
export function PriceField(props) {
  const unit = useValue('unitCode');
  const { currency } = useCompany();
  return (
    <NumberField name="price" label="Price" suffix={unit ? `${currency}/${unit}` : currency} {...props} />
  );
}

export function ShelfField({ name = 'shelfId', label = 'Shelf', warehouseField = 'warehouseId' }) {
  const warehouseId = useFormValue(warehouseField);
  return warehouseId ? (
    <ReferenceField name={name} label={label} placeholder="Automatic" filter={{ warehouseId }} canAdd />
  ) : null;
}
