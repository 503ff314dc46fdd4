import { unique } from '../../domain/collections.js';
import { GOODS, MATERIALS, SUPPLIERS } from './pantry.js';

const ITEMS = [...MATERIALS, ...GOODS];
const SHIFTS = [1, 2, 3, 4, 5].map((day) => ({ day, start: '08:00', end: '16:00' }));

const allOf = (items, field) => unique(items.map((item) => item[field]));

/** Makes the master lists and the opening stock, and gives their ids by name. */
export async function setUp(office) {
  async function idsOf(entity, names, bodyOf) {
    const ids = {};
    for (const [index, name] of names.entries())
      ids[name] = (await office.create(entity, bodyOf(name, index))).id;
    return ids;
  }
  const units = await idsOf('units', ['kg', 'pc', 'case'], (code) => ({ code }));
  const categories = await idsOf('categories', allOf(ITEMS, 'category'), (name) => ({ name }));
  const { Factory: factory, 'Town depot': depot } = await idsOf(
    'warehouses',
    ['Factory', 'Town depot'],
    (name) => ({ name }),
  );
  const shelves = await idsOf('shelves', allOf(ITEMS, 'shelf'), (code) => ({ code, warehouseId: factory }));
  const products = await idsOf('products', allOf(ITEMS, 'code'), (code, index) => {
    const { name, reorderLevel, weightKg, unit, category, shelf, price } = ITEMS[index];
    const conversions = price ? [{ unitId: units.case, factorToBase: 12 }] : [];
    const links = {
      baseUnitId: units[unit],
      categoryId: categories[category],
      defaultShelfId: shelves[shelf],
    };
    return { code, name, reorderLevel, weightKg, conversions, ...links };
  });
  const freight = await office.create('products', {
    code: 'SRV-01',
    name: 'Chilled freight',
    type: 'service',
    baseUnitId: units.pc,
  });
  await office.create('price-lists', {
    name: 'Van sales',
    items: GOODS.map(({ code, price }) => ({ productId: products[code], price })),
  });
  const opening = ITEMS.map(({ code, cost, reorderLevel }) => ({
    productId: products[code],
    qty: reorderLevel * office.roll(2, 4),
    unitCost: cost,
  }));
  await office.create('adjustments', { warehouseId: factory, kind: 'opening', lines: opening }, 'post');
  await office.create('vehicles', { plate: 'LP 0871', capacityKg: 600, status: 'maintenance' });

  return {
    units,
    categories,
    factory,
    depot,
    products,
    freight: freight.id,
    suppliers: Object.values(
      await idsOf('suppliers', allOf(SUPPLIERS, 'name'), (_name, index) => SUPPLIERS[index]),
    ),
    lorry: (await office.create('vehicles', { plate: 'LP 4410', capacityKg: 1800 })).id,
    van: (await office.create('vehicles', { plate: 'LP 2203', capacityKg: 600 })).id,
    machines: await idsOf('machines', allOf(GOODS, 'machine'), (name) => ({
      name,
      schedules: [{ validFrom: office.today, shifts: SHIFTS }],
    })),
    recipes: await idsOf('recipes', allOf(GOODS, 'code'), (code, index) => ({
      productId: products[code],
      outputQty: 100,
      components: Object.entries(GOODS[index].per100).map(([part, qty]) => ({
        productId: products[part],
        qty,
      })),
    })),
  };
}
