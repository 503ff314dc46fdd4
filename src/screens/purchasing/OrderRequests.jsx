import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Button, IconButton } from '../../components/Button';
import { Labelled } from '../../components/form/Fields';
import { useField, useSetValues, useValue } from '../../components/form/scope';
import { useFilledFrom } from '../../hooks/useFilledFrom';
import { Row } from '../../components/Layout';
import { RecordPicker } from '../../components/list/RecordPicker';
import { Waiting } from '../../components/States';
import { Text } from '../../components/Text';

function orderLineFor({ productId, productName, productCode, unitId, unitCode, qty }) {
  return { productId, productName, productCode, unitId, unitCode, qty, price: '' };
}

/** The approved requests that an order is made from. Adding one brings its lines. */
export function OrderRequests() {
  const { value: ids, onChange: setIds, error } = useField('requestIds');
  const numbers = useValue('requestNumbers');
  const { getValues } = useFormContext();
  const setValues = useSetValues();
  const [picking, setPicking] = useState(false);
  const read = useFilledFrom('fromRequest', {
    pathOf: (id) => `/purchase-requests/${id}`,
    valuesFrom: (request) =>
      !ids.includes(request.id) && {
        requestIds: [...ids, request.id],
        requestNumbers: [...numbers, request.number],
        lines: [...getValues('lines'), ...request.lines.map(orderLineFor)],
      },
  });

  function remove(index) {
    const others = (_item, position) => position !== index;
    setIds(ids.filter(others));
    setValues({ requestNumbers: numbers.filter(others), fromRequest: null, filledFrom: null });
  }
  const hint = ids.length > 0 && 'Removing a request leaves its lines on the order';
  return (
    <Labelled label="Requests" error={error} hint={hint}>
      {ids.map((id, index) => (
        <Row key={id}>
          <Text grow>{numbers[index]}</Text>
          <IconButton
            icon="close"
            tone="muted"
            label={`Remove ${numbers[index]}`}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {read.isWaiting && <Waiting read={read} />}
      <Button icon="plus" label="Add approved request" onPress={() => setPicking(true)} />
      {picking && (
        <RecordPicker
          entity="purchase-requests"
          title="Approved requests"
          filter={{ status: 'approved' }}
          onPick={({ id }) => setValues({ fromRequest: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}
