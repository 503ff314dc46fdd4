import { productionOrder } from '../../../domain/documents/productionOrder';
import { Card } from '../../components/Card';
import { DateField, NumberField, TextField } from '../../components/form/Fields';
import { ReferenceField, WarehouseField } from '../../components/form/ReferenceField';
import { useSetValues, useValue } from '../../components/form/scope';
import { OrderStops } from './machines/OrderStops';
import { OrderMaterials } from './OrderMaterials';
import { ORDER_STEPS } from './orderSteps';

function OrderFields() {
  const unit = useValue('productUnit');
  const setValues = useSetValues();
  return (
    <>
      <Card title="Details">
        <ReferenceField
          name="recipeId"
          label="Recipe"
          required
          onPick={({ productUnit }) => setValues({ productUnit })}
        />
        <NumberField name="plannedQty" label="Planned quantity" required suffix={unit} />
        <WarehouseField hint="Gives the components and takes the output" />
        <TextField name="note" label="Note" />
      </Card>
      <Card title="Schedule">
        <ReferenceField name="machineId" label="Machine" placeholder="None" filter={{ archived: false }} />
        <DateField name="plannedStart" label="Planned start" clearable />
        <DateField name="plannedEnd" label="Planned end" clearable />
      </Card>
    </>
  );
}

export const productionOrders = {
  ...productionOrder,
  title: 'Production orders',
  icon: 'clipboard-play-outline',
  emptyText: 'Plan a batch from a recipe, and see whether its components are in stock.',
  blank: (today) => ({ date: today }),
  subjectOf: (order) => order.recipeName,
  factsOf: (order, format, opener) => [
    ['Planned', format.qty(order.plannedQty, order.productUnit)],
    ['Made', order.actualQty && format.qty(order.actualQty, order.productUnit)],
    ['Machine', order.machineName, opener('machines', order.machineId)],
    ['Warehouse', order.warehouseName],
    ['Planned start', order.plannedStart && format.date(order.plannedStart)],
    ['Planned end', order.plannedEnd && format.date(order.plannedEnd)],
    ['Completed on', order.completedOn && format.date(order.completedOn)],
    ['Cost', order.cost && format.money(order.cost)],
    ['Unit cost', order.unitCost && format.price(order.unitCost)],
    ['Shortage overridden by', order.overriddenByEmail],
    ['Note', order.note],
  ],
  Extras: ({ document }) => (
    <>
      <OrderMaterials order={document} />
      <OrderStops order={document} />
    </>
  ),
  actions: ORDER_STEPS,
  Fields: OrderFields,
};
