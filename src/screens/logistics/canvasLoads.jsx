import { canvasLoad } from '../../../domain/documents/canvasLoad';
import { typedDecimal } from '../../../domain/fields';
import { dotted } from '../../../domain/words';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/Fields';
import { FillPrices } from '../../components/form/FillPrices';
import { LineEditor } from '../../components/form/LineEditor';
import {
  ADD_GOODS,
  PriceField,
  productSummary,
  QuantityField,
  ShelfField,
} from '../../components/form/LineFields';
import { ReferenceField, WarehouseField } from '../../components/form/ReferenceField';
import { blankSettlement, SettlementFields } from './SettlementFields';

const outcomeOf = ({ soldBase, returnedBase, productUnit }, format) =>
  dotted(`${format.qty(soldBase, productUnit)} sold`, `${format.qty(returnedBase, productUnit)} returned`);

const lineSummary = (line, format) => ({
  ...productSummary({ ...line, qty: line.loadedQty }, format),
  ...(line.soldBase && { subtitle: outcomeOf(line, format) }),
  note: `at ${format.price(typedDecimal(line.price))}`,
});

export const canvasLoads = {
  ...canvasLoad,
  title: 'Van loads',
  icon: 'van-utility',
  emptyText: 'Load a van for a day of canvassing, and settle what it sold when it is back.',
  subjectOf: (load) => load.vehiclePlate,
  factsOf: (load, format) => [
    ['Warehouse', load.warehouseName],
    ['Takings', load.takings && format.money(load.takings)],
    ['Cost of goods sold', load.soldCost && format.money(load.soldCost)],
    ['Cost of goods loaded', load.value && format.money(load.value)],
    ['Settled on', load.settledOn && format.date(load.settledOn)],
  ],
  lineSummary,
  actions: {
    post: {
      label: 'Load van',
      done: 'loaded',
      explain: ({ warehouseName, vehiclePlate }) =>
        `This takes the goods out of ${warehouseName}. They are in transit on ${vehiclePlate} until you settle.`,
    },
    settle: {
      done: 'settled',
      explain: ({ warehouseName }) => `What was not sold goes back into ${warehouseName}.`,
      initial: blankSettlement,
      Fields: SettlementFields,
    },
  },
  Fields: () => (
    <>
      <Card title="Details">
        <ReferenceField name="vehicleId" label="Vehicle" required canAdd />
        <WarehouseField />
        <DateField name="date" label="Date" required />
      </Card>
      <LineEditor add={ADD_GOODS} summaryOf={lineSummary}>
        <QuantityField name="loadedQty" availableIn="warehouseId" />
        <PriceField label="Selling price" required />
        <ShelfField />
      </LineEditor>
      <FillPrices />
    </>
  ),
};
