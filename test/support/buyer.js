import { race } from './client.js';
import { Company } from './company.js';

/** A company that buys the product A from the supplier Mill, on 30 days' terms. */
export class Buyer extends Company {
  static async open(server, settings) {
    const company = await super.open(server, settings);
    company.supplier = await company.post('/suppliers', { name: 'Mill', paymentTermDays: 30 });
    company.goods = await company.product('A');
    return company;
  }

  /** A product that also comes in cases of 24 pieces, as `[product, case]`. */
  async productInCases() {
    const unit = await this.post('/units', { code: 'case' });
    return [await this.product('Cola', { conversions: [{ unitId: unit.id, factorToBase: 24 }] }), unit];
  }

  /** Buys that many of A at 1 each, and gives the receipt. */
  owe = (amount, fields) => this.buy(this.goods, amount, 1, fields);

  draftReturn = (receipt, qty, fields) =>
    this.draft('purchase-returns', [{ productId: receipt.lines[0].productId, qty }], {
      receiptId: receipt.id,
      ...fields,
    });

  sendBack = async (...draft) => this.post(`/purchase-returns/${(await this.draftReturn(...draft)).id}/post`);

  draftPayment = (amount, fields) =>
    this.post('/supplier-payments', { supplierId: this.supplier.id, amount, ...fields });

  pay = async (...draft) => this.post(`/supplier-payments/${(await this.draftPayment(...draft)).id}/post`);

  payOn = ({ invoiceId }, amount) => this.pay(amount, { allocations: [{ invoiceId, amount }] });

  invoiceOf = (receipt) => this.get(`/supplier-invoices/${receipt.invoiceId}`);

  /** What is open on each invoice, oldest first. */
  openBalances = async () => (await this.all('/supplier-invoices')).map(({ balance }) => balance);

  /** Takes one action on several drafts at once. */
  race = (entity, drafts, action = 'post') =>
    race(drafts.map(({ id }) => this.send('POST', `/${entity}/${id}/${action}`)));
}
