import { indexBy } from '../../../domain/collections';
import { needsOf } from '../../../domain/production/materials';
import { Button, OnlineButton } from '../../components/Button';
import { DateField, NumberField, SwitchField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import { ADD_GOODS, productSummary } from '../../components/form/LineFields';
import { useValue } from '../../components/form/scope';
import { useCan } from '../../hooks/useCompany';
import { useOnline } from '../../stores/connection';
import { isShort, useRequirements } from './OrderMaterials';

const useHasShortage = (order) => useRequirements(order).data?.items.some(isShort);

function StartButton({ document: order, ...button }) {
  const can = useCan();
  const online = useOnline();
  const hasShortage = useHasShortage(order);
  if (!online || !hasShortage) return <OnlineButton {...button} />;
  return (
    <>
      {can('manage') && <Button grow tone="warning" label="Override" onPress={button.onPress} />}
      <Button {...button} icon="lock-outline" disabled />
    </>
  );
}

function StartFields({ document: order }) {
  const mayOverride = useCan()('manage');
  const hasShortage = useHasShortage(order);
  if (!mayOverride || !hasShortage) return null;
  return (
    <SwitchField
      name="override"
      label="Start even with a shortage"
      hint="The order records that you allowed it"
    />
  );
}

function plannedComponents(order) {
  const lines = indexBy(order.components, (line) => line.productId);
  return needsOf(order, order.plannedQty).map(({ productId, needed }) => {
    const { productName, productCode, productUnit } = lines.get(productId);
    return { productId, productName, productCode, unitCode: productUnit, qty: needed };
  });
}

const UsedField = () => <NumberField name="qty" label="Used" required suffix={useValue('unitCode')} />;

const CompleteFields = ({ document: order }) => (
  <>
    <NumberField
      name="actualQty"
      label="Actual output"
      required
      suffix={order.productUnit}
      hint="Enter 0 for a ruined batch, to write its cost off"
    />
    <DateField name="date" label="Completed on" required />
    <LineEditor
      name="components"
      title="Components used"
      noun="component"
      hint="Tap one if more or less was used than planned."
      add={ADD_GOODS}
      removable={false}
      summaryOf={productSummary}
    >
      <UsedField />
    </LineEditor>
  </>
);

export const ORDER_STEPS = {
  release: {
    done: 'released',
    explain: () =>
      'The order keeps the recipe as it is now, and can no longer be edited. No stock moves yet.',
  },
  start: {
    done: 'started',
    explain: () => 'The components stay in stock until the order is completed.',
    Trigger: StartButton,
    Fields: StartFields,
  },
  complete: {
    done: 'completed',
    explain: ({ productName, warehouseName }) =>
      `This uses up the components and brings ${productName} into ${warehouseName} at their cost.`,
    initial: (order, today) => ({
      actualQty: order.plannedQty,
      date: today,
      components: plannedComponents(order),
    }),
    Fields: CompleteFields,
  },
  cancel: {
    explain: () =>
      'Nothing is posted. If components have been spoilt, complete the order with an output of 0 instead.',
  },
};
