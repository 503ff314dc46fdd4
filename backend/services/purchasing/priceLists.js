import { firstRepeat } from '../../../domain/collections.js';
import { priceText } from '../../../domain/decimal.js';
import { priceKey, priceListSchema } from '../../../domain/masters/priceList.js';
import { factorOf } from '../../../domain/units.js';
import { badLine } from '../documents/lines.js';

function completeItems({ company, today }, list, { find }) {
  const items = list.items.map(({ productId, unitId, price, validFrom }, index) => {
    const product = find('products', productId);
    if (!factorOf(product, unitId)) {
      throw badLine(index, 'unitId', `${product.name} has no unit ${find('units', unitId).code}`, 'items');
    }
    return {
      productId,
      unitId: unitId ?? product.baseUnitId,
      price: priceText(price, company.currencyDecimals),
      validFrom: validFrom ?? today,
    };
  });
  const repeat = firstRepeat(items, (item) => `${priceKey(item)}/${item.validFrom}`);
  if (repeat >= 0) {
    const { productId, validFrom } = items[repeat];
    const { name } = find('products', productId);
    throw badLine(
      repeat,
      'validFrom',
      `${name} already has a price for this unit from ${validFrom}`,
      'items',
    );
  }
  return { ...list, items };
}

export const priceLists = {
  entity: 'price-lists',
  schema: priceListSchema,
  namedBy: 'name',
  prepare: completeItems,
};
