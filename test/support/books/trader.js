import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { Company } from '../company.js';
import { SHELVES, StockModel, total } from './model.js';

export const PRODUCTS = ['P', 'Q', 'R'];
export const WAREHOUSES = ['W1', 'W2'];

const cents = (amount) => Number(amount.replace('.', ''));

const AGE_BUCKETS = {
  days0to30: [0, 30],
  days31to60: [31, 60],
  days61to90: [61, 90],
  over90: [91, Infinity],
};

/** A company whose every step is taken in the model too, and must succeed or be refused in both. */
export class Trader extends Company {
  model = new StockModel();
  /** What has been posted: `{id, entity, accounts}` and whatever later steps need to know. */
  documents = [];
  ids = {};

  async furnish(tally) {
    this.tally = tally;
    for (const code of PRODUCTS) this.ids[code] = (await this.product(code)).id;
    for (const warehouse of [this.warehouse, await this.post('/warehouses', { name: 'W2' })]) {
      this.ids[warehouse.name] = warehouse.id;
      for (const code of SHELVES.slice(1)) await this.shelf(code, warehouse);
    }
    for (const shelf of await this.all('/shelves'))
      this.ids[`${shelf.warehouseName} ${shelf.code}`] = shelf.id;
    return this;
  }

  shelfId = (warehouse, shelf) => shelf && this.ids[`${warehouse} ${shelf}`];

  lineOf = ({ product, warehouse, shelf, qty }) => ({
    productId: this.ids[product],
    shelfId: this.shelfId(warehouse, shelf),
    qty,
  });

  /** Every write is sent twice at once, as a phone does after a timeout. */
  async #twice(path, body) {
    const [reply, again] = await Promise.all([this.send('POST', path, body), this.send('POST', path, body)]);
    assert.deepEqual([again.status, again.body.id], [reply.status, reply.body.id]);
    return reply;
  }

  async saved(entity, body) {
    const { status, body: draft } = await this.#twice(`/${entity}`, { id: randomUUID(), ...body });
    assert.equal(status, 201, JSON.stringify(draft));
    return { id: draft.id, entity, accounts: {} };
  }

  /** Takes an action on the server and makes `change` in the model. Gives whether it went through. */
  async step(document, action, body, change) {
    const { id, entity, accounts } = document;
    const before = { ...this.model.accounts };
    const { refusal, result } = this.model.attempt(() => {
      const facts = change(this.model, id);
      this.model.checkEveryDay(id);
      return facts;
    });
    const reply = await this.#twice(`/${entity}/${id}/${action}`, body);
    assert.equal(
      reply.status,
      refusal ? 409 : 200,
      `${entity} ${action}: ${refusal ?? JSON.stringify(reply.body)}`,
    );
    this.tally.add(refusal ?? `${entity} ${action}`);
    if (refusal) return false;

    for (const key in before) accounts[key] = (accounts[key] ?? 0) + this.model.accounts[key] - before[key];
    if (!this.documents.includes(document)) this.documents.push(document);
    return Boolean(Object.assign(document, result));
  }

  standing = (entity) =>
    this.documents.filter(
      (document) => (!entity || document.entity === entity) && !this.model.reversed.has(document.id),
    );

  async #assertRows(path, expected, describe) {
    const nonEmpty = (rows) =>
      rows
        .filter((row) => row.some((cell) => typeof cell === 'number' && cell !== 0))
        .map(String)
        .sort();
    assert.deepEqual(nonEmpty((await this.all(path)).map(describe)), nonEmpty(expected), path);
  }

  async assertMatchesModel(days) {
    const { model } = this;
    const pools = PRODUCTS.flatMap((product) => WAREHOUSES.map((warehouse) => ({ product, warehouse })));
    const placeOf = (pool) => [this.ids[pool.product], this.ids[pool.warehouse]];
    await this.#assertRows(
      '/stock-balances',
      pools.flatMap((pool) =>
        SHELVES.map((shelf) => [...placeOf(pool), shelf, model.held(pool, { shelf }).qty]),
      ),
      (row) => [row.productId, row.warehouseId, row.shelfCode, Number(row.qtyBase)],
    );
    for (const day of days) {
      await this.#assertRows(
        `/reports/inventory-value?asOf=${this.day(day)}`,
        pools.map((pool) => [...placeOf(pool), ...Object.values(model.held(pool, { day }))]),
        (row) => [row.productId, row.warehouseId, Number(row.qtyBase), cents(row.value)],
      );
    }
    const aged = ({ product, warehouse }, [least, most]) =>
      total(model.layers, (layer) => {
        const counts =
          layer.product === product &&
          layer.warehouse === warehouse &&
          -layer.day >= least &&
          -layer.day <= most;
        return counts ? layer.qty : 0;
      });
    await this.#assertRows(
      '/reports/inventory-age',
      pools.map((pool) => [
        ...placeOf(pool),
        ...Object.values(AGE_BUCKETS).map((bucket) => aged(pool, bucket)),
      ]),
      (row) => [
        row.productId,
        row.warehouseId,
        ...Object.keys(AGE_BUCKETS).map((bucket) => Number(row[bucket])),
      ],
    );
    for (const [account, balance] of Object.entries(model.accounts)) {
      assert.equal(cents(await this.balanceOf(account)), balance, account);
    }
    await this.assertReconciled();
  }
}
