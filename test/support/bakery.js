import { Company } from './company.js';

/** A company whose recipe makes 10 bread from 5 kg of flour. */
export class Bakery extends Company {
  static async open(server, settings) {
    const bakery = await super.open(server, settings);
    bakery.kg = await bakery.post('/units', { code: 'kg' });
    bakery.flour = await bakery.product('Flour', { baseUnitId: bakery.kg.id });
    bakery.bread = await bakery.product('Bread');
    bakery.breadRecipe = await bakery.post('/recipes', recipeFor(bakery.bread, 10, [bakery.flour, 5]));
    return bakery;
  }

  /** An order for bread in W1, taken through the given actions. */
  plan = (fields, ...actions) =>
    this.make(
      'production-orders',
      { recipeId: this.breadRecipe.id, warehouseId: this.warehouse.id, ...fields },
      ...actions,
    );

  started = (plannedQty, fields) => this.plan({ plannedQty, ...fields }, 'release', 'start');

  complete = (order, body) => this.post(`/production-orders/${order.id}/complete`, body);

  /** `[needed, available, shortage]` by component name. */
  async requirementsOf(order) {
    const { items } = await this.get(`/production-orders/${order.id}/requirements`);
    return Object.fromEntries(
      items.map((item) => [item.productName, [item.needed, item.available, item.shortage]]),
    );
  }
}

/** Each component is `[product, qty, unit?]`. */
export const recipeFor = (product, outputQty, ...components) => ({
  productId: product.id,
  outputQty,
  components: components.map(([{ id }, qty, unit]) => ({ productId: id, qty, unitId: unit?.id })),
});
