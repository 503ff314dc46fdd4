import { Company } from './company.js';

/** A bakery that buys flour from the mill. */
export class FlourBuyer extends Company {
  static async open(server) {
    const company = await super.open(server);
    company.flour = await company.product('FL', { name: 'Flour' });
    company.supplier = await company.post('/suppliers', { name: 'Mill' });
    return company;
  }

  draftOrder = (fields) =>
    this.draft('purchase-orders', [{ product: this.flour, qty: 10, price: 2 }], {
      supplierId: this.supplier.id,
      ...fields,
    });

  /** Such as `['draft 10']`, oldest first. */
  orders = async () =>
    (await this.all('/purchase-orders')).map(({ status, lines }) => `${status} ${lines[0].qty}`).reverse();
}

/** Fills a new order for flour, starting from the list of orders. */
export async function typeOrder(phone, qty) {
  await phone.tap('New purchase order');
  await phone.pick('Supplier', 'Mill');
  await phone.pick('Add line', 'Flour');
  await phone.fill({ Quantity: qty, Price: '2' });
}

/** Starts from the order's own screen. */
export async function changeOrder(phone, qty) {
  await phone.tap('Edit');
  await phone.fill({ Quantity: qty });
  await phone.tap('Save draft');
}
