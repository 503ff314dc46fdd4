import { mock } from 'node:test';
import { companyWithProduct } from './company.js';

/** Stops the clock of this process, the server's included. Gives `later()`, which moves it on and gives the time. */
export function stopClock() {
  mock.timers.enable({ apis: ['Date'], now: new Date().setUTCHours(9, 0, 0, 0) });
  return (seconds = 1) => {
    mock.timers.tick(seconds * 1000);
    return new Date().toISOString();
  };
}

/** An open count of W1. A line is named by its product, and is on the GENERAL shelf unless `shelfId` says otherwise. */
export class Count {
  static async open(company, fields) {
    const opened = await company.post('/stock-counts', { warehouseId: company.warehouse.id, ...fields });
    return Object.assign(new Count(), opened, { company, path: `/stock-counts/${opened.id}` });
  }

  on = (product, fields) => ({
    productId: product.id,
    shelfId: this.company.warehouse.generalShelfId,
    ...fields,
  });

  /** Gives the line afterwards. */
  async enter(product, qty, { by = this.company, sentAt, ...fields } = {}) {
    const entries = [this.on(product, { qty, ...fields })];
    return (await by.post(`${this.path}/entries`, { sentAt, entries })).lines[0];
  }

  resolve = async (product, fields) =>
    (await this.company.post(`${this.path}/resolve`, this.on(product, fields))).lines[0];

  read = (view = '') => this.company.get(this.path + view);
  finalize = (body) => this.company.post(`${this.path}/finalize`, body);
  refused = (status, action, body) => this.company.refused(status, `POST ${this.path}/${action}`, body);
}

/** A company that has held `qty` of A at 5.00 for a week, and has just opened a count. */
export async function countOf(server, qty, fields) {
  const [company, product] = await companyWithProduct(server);
  await company.opening(product, qty, 5, { date: company.day(-7) });
  return { company, product, count: await Count.open(company, fields) };
}
