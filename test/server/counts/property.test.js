import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { placeKey } from '../../../domain/counts/stockCount.js';
import { Company } from '../../support/company.js';
import { Count, stopClock } from '../../support/count.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
const later = stopClock();

const PLACES = 4;
const CLOCK_ERRORS_MS = [0, 3 * 3600_000, -47 * 60_000];

/** Two products on two shelves. Each place has what the books say and what is really there. */
class Warehouse {
  static async open(company, people, holdings) {
    company.warehouse = await company.post('/warehouses', { name: randomUUID() });
    const shelfIds = [company.warehouse.generalShelfId, (await company.shelf('A-1')).id];
    const products = [await company.product(randomUUID()), await company.product(randomUUID())];
    const places = products.flatMap(({ id: productId }) =>
      shelfIds.map((shelfId) => ({ productId, shelfId })),
    );
    places.forEach((place, index) => Object.assign(place, holdings[index]));
    // One more of each comes and goes, so that every product has a known cost.
    const lastWeek = { date: company.day(-7) };
    await company.adjust(
      places.map((place) => ({ ...place, qty: place.booked + 1, unitCost: '3.337' })),
      lastWeek,
    );
    await company.adjust(
      places.map((place) => ({ ...place, qty: -1 })),
      lastWeek,
    );
    const phones = people.map((person, index) => ({ person, error: CLOCK_ERRORS_MS[index], unsent: [] }));
    return Object.assign(new Warehouse(), { company, places, phones, count: await Count.open(company) });
  }

  #timeOn = (phone) => new Date(Date.now() + phone.error).toISOString();

  #move(place, qty) {
    place.booked += qty;
    place.real += qty;
  }

  look({ phone, place: { productId, shelfId, real } }) {
    phone.unsent.push({ id: randomUUID(), productId, shelfId, qty: real, countedAt: this.#timeOn(phone) });
  }

  mistypeAndCorrect({ phone, place, qty }) {
    this.look({ phone, place: { ...place, real: place.real + qty } });
    later();
    this.look({ phone, place });
  }

  /** Sends the newest few, and keeps them to send again as if the reply were lost. */
  async sendSome({ phone, qty }) {
    const entries = phone.unsent.slice(-qty).reverse();
    if (entries.length)
      await phone.person.post(`${this.count.path}/entries`, { entries, sentAt: this.#timeOn(phone) });
  }

  async sync({ phone }) {
    await this.sendSome({ phone, qty: phone.unsent.length });
    phone.unsent = [];
  }

  async deliver({ place, qty }) {
    if (qty > Math.min(place.booked, place.real)) return;
    await this.company.posted('delivery-notes', [{ ...place, qty }], { customerName: 'Corner shop' });
    this.#move(place, -qty);
  }

  async receive({ place, qty }, fields) {
    const order = await this.company.order([{ productId: place.productId, qty, price: '4.99' }]);
    await this.company.receive(order, [{ qty, shelfId: place.shelfId }], fields);
    this.#move(place, qty);
  }

  /** The goods were on the shelf all along. */
  async postYesterdaysReceipt({ place, qty }) {
    await this.receive({ place, qty }, { date: this.company.day(-1) });
    place.real -= qty;
  }
}

const event = fc.record({
  kind: fc.constantFrom(
    'look',
    'look',
    'mistypeAndCorrect',
    'sendSome',
    'sync',
    'deliver',
    'receive',
    'postYesterdaysReceipt',
  ),
  phone: fc.nat(CLOCK_ERRORS_MS.length - 1),
  place: fc.nat(PLACES - 1),
  qty: fc.integer({ min: 1, max: 5 }),
});
const holdings = fc.array(fc.record({ booked: fc.nat(12), real: fc.nat(12) }), {
  minLength: PLACES,
  maxLength: PLACES,
});

test('whatever is counted, sent late, sent twice or traded meanwhile, the books end up as the shelves are', async () => {
  const company = await Company.open(server);
  const people = [company, await company.member('warehouse'), await company.member('warehouse')];

  async function booksMatchShelves(start, events) {
    const warehouse = await Warehouse.open(company, people, start);
    const { places, phones, count } = warehouse;
    const seen = events.filter(({ kind }) => kind === 'look').map(({ place }) => place);
    const unseen = [...places.keys()].filter((place) => !seen.includes(place));
    const lastRound = [
      ...unseen.map((place) => ({ kind: 'look', phone: 1, place })),
      ...phones.map((_, phone) => ({ kind: 'sync', phone })),
    ];
    for (const { kind, phone, place, qty } of [...events, ...lastRound]) {
      later();
      await warehouse[kind]({ phone: phones[phone], place: places[place], qty });
    }
    await count.finalize();
    const balances = await company.all(`/stock-balances?warehouseId=${company.warehouse.id}`);
    assert.deepEqual(
      new Map(balances.map((balance) => [placeKey(balance), balance.qtyBase])),
      new Map(places.filter(({ real }) => real).map((place) => [placeKey(place), String(place.real)])),
    );
  }
  const day = fc.array(event, { minLength: 10, maxLength: 30 });
  await fc.assert(fc.asyncProperty(holdings, day, booksMatchShelves), { seed: 20270107, numRuns: 12 });
  await company.assertReconciled();
});
