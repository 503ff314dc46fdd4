import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { Company } from './company.js';

const PEOPLE = 4;
const MOST_TURNS = 2000;

/** A company whose staff buy and deliver without pause, and remember which posts the server confirmed. */
export class Rush extends Company {
  confirmed = [];
  failures = 0;

  static async open(server) {
    const rush = await super.open(server);
    rush.products = await Promise.all(['A', 'B', 'C'].map((code) => rush.product(code)));
    await rush.#trade();
    return rush;
  }

  async #trade() {
    const linesOf = (qty) =>
      this.products.map((product, index) => ({ product, qty, price: `${index + 1}.335` }));
    this.confirmed.push(await this.receive(await this.order(linesOf(3)), linesOf(3)));
    this.confirmed.push(await this.posted('delivery-notes', linesOf(2), { customerName: 'Shop' }));
  }

  /** Keeps trading, whatever fails, until `fault` has run its course. */
  async during(fault) {
    let isOver = false;
    const keepTrading = async () => {
      for (let turn = 0; !isOver && turn < MOST_TURNS; turn++) {
        await this.#trade().catch(() => {
          this.failures++;
          return sleep(20);
        });
      }
    };
    const people = Array.from({ length: PEOPLE }, keepTrading);
    return fault().finally(() => {
      isOver = true;
      return Promise.all(people);
    });
  }

  /** Waits for `count` more of what `tally` counts: confirmed posts, unless told otherwise. */
  async more(count, tally = () => this.confirmed.length) {
    const goal = tally() + count;
    const deadline = Date.now() + 60_000;
    while (tally() < goal) {
      assert.ok(Date.now() < deadline, 'Nothing is happening');
      await sleep(2);
    }
  }

  /** Every confirmed post is there, no other is half written, and the books reconcile. */
  async assertWhole(confirmed = this.confirmed) {
    const [receipts, notes] = await Promise.all(
      ['goods-receipts', 'delivery-notes'].map((entity) => this.all(`/${entity}?status=posted&lines=false`)),
    );
    const numbers = new Map([...receipts, ...notes].map(({ id, number }) => [id, number]));
    assert.deepEqual(
      confirmed.filter(({ id, number }) => numbers.get(id) !== number),
      [],
    );

    const sorted = (rows, field) => rows.map((row) => row[field]).sort();
    assert.deepEqual(sorted(await this.all('/journal-entries'), 'sourceId'), [...numbers.keys()].sort());
    assert.deepEqual(sorted(await this.all('/supplier-invoices'), 'receiptId'), sorted(receipts, 'id'));
    assert.deepEqual(
      sorted(await this.all('/purchase-orders?status=received&lines=false'), 'id'),
      sorted(receipts, 'poId'),
    );
    for (const product of this.products) {
      assert.equal((await this.stockOf(product)).qty, String(3 * receipts.length - 2 * notes.length));
    }
    await this.assertReconciled();
  }
}
