import { isPositive, isTooLarge, isZero } from '../../../domain/decimal.js';
import { productionOrder } from '../../../domain/documents/productionOrder.js';
import { id } from '../../../domain/fields.js';
import { needsOf } from '../../../domain/production/materials.js';
import { conflict, forbidden, invalidField } from '../../../domain/refusal.js';
import { listed } from '../../../domain/words.js';
import { checkMachineIsUp } from '../machines/status.js';
import { relink } from '../records/links.js';
import { withNames } from '../records/names.js';
import { FINISHED_FILTERS, finishedConditions } from '../reports/finishedDocuments.js';
import { complete } from './completion.js';
import { recipeOf, requirementsOf } from './requirements.js';

const SHORTAGES_NAMED = 3;

async function checkNeedsCanBeStored(context, needs) {
  const need = needs.find(({ needed }) => isZero(needed) || isTooLarge(needed));
  if (!need) return;
  const { productName, needed } = await withNames(context, need);
  const amount = isZero(needed) ? `too little ${productName} to count` : `too much ${productName} to store`;
  throw invalidField('plannedQty', `This quantity needs ${amount}`);
}

async function release(context, order) {
  const recipe = await recipeOf(context, order);
  await checkNeedsCanBeStored(context, needsOf(recipe, order.plannedQty));
  await relink(context, order.entity, [{ id: order.id, after: recipe }]);
  return { results: recipe };
}

async function shortOf(context, shortages) {
  const missing = (await withNames(context, shortages)).map(
    ({ shortage, productUnit, productName }) => `${shortage} ${productUnit} of ${productName}`,
  );
  return conflict(
    'shortage',
    `There is a shortage of ${listed(missing, SHORTAGES_NAMED)}. An owner or an admin can start the order anyway.`,
  );
}

async function start(context, order, { override }) {
  if (override && !context.can('manage'))
    throw forbidden('Only an owner or an admin can override a shortage');
  if (order.machineId) await checkMachineIsUp(context, order.machineId);
  const shortages = (await requirementsOf(context, order)).filter(({ shortage }) => isPositive(shortage));
  if (shortages.length && !override) throw await shortOf(context, shortages);
  return { results: { startedAt: context.now, overriddenBy: shortages.length ? context.user.id : null } };
}

export const productionOrders = {
  ...productionOrder,
  filters: { recipeId: id, productId: id, warehouseId: id, machineId: id, ...FINISHED_FILTERS },
  conditions: finishedConditions('completedOn'),
  searchedBy: ['recipeId', 'machineId'],
  otherLines: ['components', 'consumed'],
  prepare: (_context, order, { find }) => ({
    ...order,
    productId: find('recipes', order.recipeId).productId,
  }),
  present: (_context, orders) => orders.map((order) => ({ actualQty: null, ...order })),
  actions: { release, start, complete, cancel: ({ now }) => ({ results: { endedAt: now } }) },
};
