import { useRef } from 'react';
import { Decimal, isNegative, qtyText } from '../../../domain/decimal';
import { typedDecimal } from '../../../domain/fields';
import { DateField, NumberField } from '../../components/form/Fields';
import { FieldScope, useField } from '../../components/form/scope';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/list/ListRow';
import { ShownRows } from '../../components/list/ShowMore';
import { useFormat } from '../../hooks/useCompany';

/** Counted in base units, since a case may have been opened on the road. */
export const blankSettlement = (load, today) => ({
  date: today,
  lines: load.lines.map(({ productId, baseUnitId }) => ({
    productId,
    unitId: baseUnitId,
    soldQty: '',
    returnedQty: '',
  })),
});

function restOf(loaded, typed) {
  const part = typedDecimal(typed);
  const rest = part && Decimal(loaded).minus(part);
  return rest && !isNegative(rest) ? qtyText(rest) : '';
}

/** Typing one figure suggests the other, but never changes one that was typed. */
function SettlementLine({ line }) {
  const fields = { soldQty: useField('soldQty'), returnedQty: useField('returnedQty') };
  const typed = useRef({});
  const typeInto = (name, other) => (text) => {
    typed.current[name] = text;
    fields[name].onChange(text);
    if (!typed.current[other]) fields[other].onChange(restOf(line.qtyBase, text));
  };
  return (
    <ListRow title={line.productName} note={`${useFormat().qty(line.qtyBase, line.productUnit)} loaded`}>
      <Row align="flex-start">
        <NumberField
          name="soldQty"
          label="Sold"
          required
          grow
          onChange={typeInto('soldQty', 'returnedQty')}
        />
        <NumberField
          name="returnedQty"
          label="Returned"
          required
          grow
          onChange={typeInto('returnedQty', 'soldQty')}
        />
      </Row>
    </ListRow>
  );
}

export const SettlementFields = ({ document: load }) => (
  <>
    <ShownRows
      items={load.lines}
      renderItem={(line, index) => (
        <FieldScope key={line.productId} value={`lines.${index}.`}>
          <SettlementLine line={line} />
        </FieldScope>
      )}
    />
    <DateField name="date" label="Settled on" required />
  </>
);
