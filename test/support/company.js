import assert from 'node:assert/strict';
import { shiftDay, todayIn } from '../../domain/dates.js';
import { amountText, isZero, qtyText, sum } from '../../domain/decimal.js';
import { Client } from './client.js';
import { newEmail } from './server.js';

/** A company as its owner works in it, in the trade's words. It starts with warehouse W1 and the unit pc. */
export class Company extends Client {
  static async open(server, settings = {}) {
    const owner = await server.signIn();
    const body = { name: 'Test company', currency: 'USD', defaultWarehouse: 'W1', ...settings };
    const { company: profile, ...tokens } = await owner.post('/companies', body);
    const company = Object.assign(new this(server.url, tokens), { server, profile, email: owner.email });
    [company.warehouse] = await company.all('/warehouses');
    company.unit = await company.post('/units', { code: 'pc' });
    return company;
  }

  /** A day counted from the company's today: `day(-1)` is yesterday. */
  day = (offset = 0) => shiftDay(todayIn(this.profile.timeZone), offset);

  async member(role) {
    const member = await this.post('/members', { email: newEmail(), role });
    return Object.assign(await this.server.signIn(member.email), { member });
  }

  product = (code, fields) =>
    this.post('/products', { code, name: code, baseUnitId: this.unit.id, ...fields });

  shelf = (code, warehouse = this.warehouse) => this.post('/shelves', { code, warehouseId: warehouse.id });

  /** A draft in W1. A line may give its `product` in place of a `productId`. */
  draft(entity, lines, fields) {
    const withIds = lines.map(({ product, ...line }) => ({ productId: product?.id, ...line }));
    return this.post(`/${entity}`, { warehouseId: this.warehouse.id, lines: withIds, ...fields });
  }

  async posted(entity, lines, fields, action = 'post') {
    return this.post(`/${entity}/${(await this.draft(entity, lines, fields)).id}/${action}`);
  }

  /** Saves a draft, expects posting it to be refused, and gives the refusal. */
  async unpostable(entity, lines, fields) {
    return this.refused(409, `POST /${entity}/${(await this.draft(entity, lines, fields)).id}/post`);
  }

  adjust = (lines, fields) => this.posted('adjustments', lines, fields);

  opening = (product, qty, unitCost, fields) =>
    this.adjust([{ product, qty, unitCost }], { kind: 'opening', ...fields });

  deliver = (product, qty, fields) =>
    this.posted('delivery-notes', [{ product, qty }], { customerName: 'Corner shop', ...fields });

  async order(lines, fields) {
    this.supplier ??= await this.post('/suppliers', { name: 'Mill', paymentTermDays: 30 });
    return this.posted('purchase-orders', lines, { supplierId: this.supplier.id, ...fields }, 'confirm');
  }

  receive = (order, lines, fields) =>
    this.posted(
      'goods-receipts',
      lines.map((line, poLineIdx) => ({ poLineIdx, ...line })),
      { poId: order.id, ...fields },
    );

  /** Orders and receives in one go, and gives the receipt. */
  async buy(product, qty, price, fields) {
    return this.receive(await this.order([{ product, qty, price }]), [{ qty }], fields);
  }

  reverse = (entity, document) => this.post(`/${entity}/${document.id}/reverse`);

  #amount = (value) => amountText(value, this.profile.currencyDecimals);

  /** `{qty, value}` of a product in a warehouse. */
  async stockOf(product, warehouse = this.warehouse) {
    const rows = await this.all(`/stock-balances?productId=${product.id}&warehouseId=${warehouse.id}`);
    return {
      qty: qtyText(sum(rows, (row) => row.qtyBase)),
      value: this.#amount(sum(rows, (row) => row.value)),
    };
  }

  /** Quantities by shelf code. */
  async shelvesOf(product) {
    const rows = await this.all(`/stock-balances?productId=${product.id}`);
    return Object.fromEntries(rows.map((row) => [row.shelfCode, row.qtyBase]));
  }

  async #journalLines(query = '') {
    const keys = Object.fromEntries(
      Object.entries(await this.get('/account-map')).map((pair) => pair.reverse()),
    );
    const entries = (await this.all(`/journal-entries${query}`)).reverse();
    return entries.flatMap(({ lines }) =>
      lines.map((line) => ({ ...line, key: keys[line.accountCode] ?? line.accountCode })),
    );
  }

  /** What a document posted, such as `['Dr inventory 50.00', 'Cr adjustment 50.00']`. */
  async entryOf(document) {
    const lines = await this.#journalLines(`?sourceId=${document.id}`);
    return lines.map(({ key, debit, credit }) =>
      isZero(debit) ? `Cr ${key} ${credit}` : `Dr ${key} ${debit}`,
    );
  }

  /** Debits less credits. */
  async balanceOf(account) {
    const lines = (await this.#journalLines()).filter(({ key }) => key === account);
    return this.#amount(sum(lines, (line) => line.debit).minus(sum(lines, (line) => line.credit)));
  }

  async assertReconciled() {
    const { checks } = await this.get('/reports/reconciliation');
    assert.deepEqual(
      checks.filter((check) => !check.ok),
      [],
    );
  }
}

/** Gives `[company, product]`: a new company and its product A. */
export async function companyWithProduct(server, settings) {
  const company = await Company.open(server, settings);
  return [company, await company.product('A')];
}
