import { adjustment } from '../../../domain/documents/adjustment';
import { typedDecimal } from '../../../domain/fields';
import { openingStockImport } from '../../../domain/imports/openingStock';
import { Card } from '../../components/Card';
import { Segments } from '../../components/Chips';
import { DateField, SegmentsField, TextField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import {
  ADD_GOODS,
  PriceField,
  productSummary,
  QuantityField,
  ShelfField,
} from '../../components/form/LineFields';
import { WarehouseField } from '../../components/form/ReferenceField';
import { useField, useFormValue } from '../../components/form/scope';
import { importAction } from '../master/import/importAction';

const KINDS = { adjust: 'Adjustment', opening: 'Opening stock', count: 'Stock count' };

const DIRECTIONS = [
  { value: '', label: 'Add' },
  { value: '-', label: 'Remove' },
];

const isRemoval = (qty) => String(qty).startsWith('-');

function lineSummary(line, format) {
  const unitCost = !isRemoval(line.qty) && typedDecimal(line.unitCost);
  return {
    ...productSummary(line, format),
    figure: format.signedQty(typedDecimal(line.qty), line.unitCode),
    note: unitCost && `at ${format.price(unitCost)}`,
  };
}

// A phone's number pad has no minus, so a switch holds the sign.
function AdjustmentLine() {
  const isOpening = useFormValue('kind') === 'opening';
  const { value = '', onChange } = useField('qty');
  const sign = isRemoval(value) ? '-' : '';
  const digits = value.slice(sign.length);
  return (
    <>
      {(!isOpening || sign === '-') && (
        <Segments options={DIRECTIONS} value={sign} onChange={(chosen) => onChange(chosen + digits)} />
      )}
      <QuantityField
        availableIn={isOpening ? undefined : 'warehouseId'}
        value={digits}
        onChange={(typed) => onChange(isRemoval(typed) ? typed : sign + typed)}
      />
      {!sign && (
        <PriceField
          name="unitCost"
          label="Unit cost"
          required={isOpening}
          placeholder={isOpening ? '' : 'Average cost'}
        />
      )}
      <ShelfField />
    </>
  );
}

export const adjustments = {
  ...adjustment,
  title: 'Adjustments',
  icon: 'plus-minus-variant',
  emptyText: 'Enter your opening stock here, and later correct it for damage or loss.',
  listActions: importAction(openingStockImport),
  blank: (today) => ({ date: today, kind: 'adjust', lines: [] }),
  formTitle: ({ kind }) => (kind === 'opening' ? KINDS.opening : null),
  subjectOf: (document) => document.reason ?? KINDS[document.kind],
  factsOf: (document, _format, opener) => [
    ['Warehouse', document.warehouseName],
    ['Stock count', document.countNumber, opener('stock-counts', document.countId)],
  ],
  lineSummary,
  actions: {
    post: {
      explain: ({ warehouseName }) =>
        `This changes the stock in ${warehouseName}. It cannot be edited afterwards.`,
    },
  },
  Fields: () => (
    <>
      <Card title="Details">
        <SegmentsField
          name="kind"
          label="Kind"
          options={['adjust', 'opening'].map((value) => ({ value, label: KINDS[value] }))}
        />
        <WarehouseField />
        <DateField name="date" label="Date" required />
        <TextField name="reason" label="Reason" />
      </Card>
      <LineEditor add={ADD_GOODS} summaryOf={lineSummary}>
        <AdjustmentLine />
      </LineEditor>
    </>
  ),
};
