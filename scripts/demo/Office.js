import { runRoute } from '../../backend/controllers/respond.js';
import { routes } from '../../backend/routes/index.js';
import { createCompany } from '../../backend/services/accounts/companies.js';
import { userWithEmail } from '../../backend/services/accounts/users.js';
import { companyContext } from '../../backend/services/context.js';
import { dayOf } from '../../domain/dates.js';
import { can } from '../../domain/roles.js';

export const STAFF = ['warehouse', 'purchaser', 'planner', 'logistics'];

export const emailOf = (role) => `${role}@example.test`;

/** Runs the server's own routes for a company as if the time were `now`, so that its history has the right times. */
export class Office {
  static async open(runtime, profile) {
    const owner = await userWithEmail(runtime.db, emailOf('owner'));
    const { company } = await createCompany(runtime, owner.id, profile);
    const office = Object.assign(new Office(), {
      runtime,
      company,
      people: [{ id: owner.id, role: 'owner' }],
    });
    for (const role of STAFF) {
      await office.create('members', { email: emailOf(role), role });
      office.people.unshift({ id: (await userWithEmail(runtime.db, emailOf(role))).id, role });
    }
    return office;
  }

  now = new Date();
  #seed = 2024;

  get today() {
    return dayOf(this.now, this.company.timeZone);
  }

  /** Lets time pass, and gives the new time. */
  wait(minutes) {
    this.now = new Date(+this.now + minutes * 60_000);
    return this.now.toISOString();
  }

  /** A whole number from `least` to `most`, from a sequence that is the same in every run. */
  roll(least, most) {
    this.#seed = (this.#seed * 48_271) % 2_147_483_647;
    return least + (this.#seed % (most - least + 1));
  }

  oneIn = (times) => this.roll(1, times) === 1;
  oneOf = (choices) => choices[this.roll(0, choices.length - 1)];

  /** The job goes to the member of staff whose role it is, or else to the owner. */
  #call(method, path, { id, query = {}, body = {} }) {
    const route = routes.find((one) => one.method === method && one.path === path);
    const user = this.people.find(({ role }) => can(role, route.permission));
    const { runtime, company, now, today } = this;
    const handle = (context, input) => route.handle({ ...context, runtime, now, today }, input);
    const request = { params: { id }, query, body };
    // Reads take the lock too, since that is what reads the company afresh.
    return runRoute({ locks: true, ...route, handle }, companyContext(runtime.db, company, user), request);
  }

  read = (path, query) => this.#call('get', path, { query });
  view = (entity, { id }, name) => this.#call('get', `/${entity}/:id/${name}`, { id });
  act = (entity, { id }, action, body) => this.#call('post', `/${entity}/:id/${action}`, { id, body });

  async create(entity, body, ...actions) {
    let record = await this.#call('post', `/${entity}`, { body });
    for (const action of actions) record = await this.act(entity, record, action);
    return record;
  }
}
