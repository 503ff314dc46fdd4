// What a trader can do. Each step takes the same roll of the dice and uses the parts that it needs.
import { part, refuseIf, SHELVES, total } from './model.js';
import { PRODUCTS, WAREHOUSES } from './trader.js';

const priceOf = ({ mills }) => (mills / 1000).toFixed(3);
const after = (list, item) => list[(list.indexOf(item) + 1) % list.length];

/** Recent documents are likelier, since old ones can seldom be reversed. */
const recent = (documents, choice) => documents.at(-1 - (choice % Math.min(3, documents.length)));

async function adjust(trader, { day, warehouse, lines, choice }) {
  const losses = lines.slice(0, choice % 2);
  const gains = lines.slice(choice % 2);
  const hasCost = (line) => line.mills % 4 > 0;
  const document = await trader.saved('adjustments', {
    warehouseId: trader.ids[warehouse],
    date: trader.day(day),
    lines: [
      ...gains.map((line) => ({ ...trader.lineOf(line), unitCost: hasCost(line) ? priceOf(line) : null })),
      ...losses.map((line) => trader.lineOf({ ...line, qty: -line.qty })),
    ],
  });
  await trader.step(document, 'post', {}, (model, id) => {
    const values = gains.map((line) =>
      hasCost(line) ? part(line.mills, line.qty, 10) : model.knownValueOf(line),
    );
    model.takeOut(id, day, losses, 'adjustment');
    gains.forEach((line, index) => model.bringIn(id, day, { ...line, value: values[index] }, 'adjustment'));
  });
}

async function deliver(trader, { day, warehouse, lines }) {
  const body = { customerName: 'Shop', warehouseId: trader.ids[warehouse], date: trader.day(day) };
  const document = await trader.saved('delivery-notes', { ...body, lines: lines.map(trader.lineOf) });
  await trader.step(document, 'post', {}, (model, id) => void model.takeOut(id, day, lines, 'cogs'));
}

/** One order line with 7% tax, received in a part for each line of the roll. */
async function buy(trader, { day, warehouse, lines }) {
  const [{ product, mills }] = lines;
  let qtyLeft = total(lines, (line) => 3 * line.qty);
  let amountLeft = part(mills * 107, qtyLeft, 1000);
  const ordered = { productId: trader.ids[product], qty: qtyLeft, price: priceOf({ mills }), taxPct: 7 };
  const order = await trader.order([ordered], { warehouseId: trader.ids[warehouse] });
  for (const rolled of lines) {
    const qty = 3 * rolled.qty;
    const value = qty === qtyLeft ? amountLeft : Math.min(amountLeft, part(mills * 107, qty, 1000));
    [qtyLeft, amountLeft] = [qtyLeft - qty, amountLeft - value];
    const line = { ...rolled, product, qty, value };
    const body = { poId: order.id, date: trader.day(day), lines: [{ ...trader.lineOf(line), poLineIdx: 0 }] };
    await trader.step(await trader.saved('goods-receipts', body), 'post', {}, (model, id) => {
      model.bringIn(id, day, line, 'payable');
      return { day, line };
    });
  }
}

/** What standing returns and payments have taken off a receipt: `{qty, amount}` each. */
const claimsOn = (trader, receipt) => trader.standing().flatMap(({ claims }) => claims?.[receipt.id] ?? []);

async function sendBack(trader, { day, lines: [{ qty }], choice }) {
  const receipt = recent(trader.standing('goods-receipts'), choice);
  if (!receipt) return;
  const { product, warehouse } = receipt.line;
  const body = {
    receiptId: receipt.id,
    date: trader.day(day),
    lines: [{ productId: trader.ids[product], qty }],
  };
  await trader.step(await trader.saved('purchase-returns', body), 'post', {}, (model, id) => {
    const returns = claimsOn(trader, receipt).filter((claim) => claim.qty);
    const qtyLeft = receipt.line.qty - total(returns, (claim) => claim.qty);
    refuseIf(qty > qtyLeft, 'more than was received');
    refuseIf(day < receipt.day, 'dated too early');
    const amount = part(receipt.line.value - total(returns, (claim) => claim.amount), qty, qtyLeft);
    model.takeOut(id, day, [{ product, warehouse, qty }], 'adjustment');
    model.book('payable', 'adjustment', amount);
    return { claims: { [receipt.id]: { qty, amount } } };
  });
}

async function pay(trader, { lines: [{ mills, qty }] }) {
  if (!trader.supplier) return;
  const amount = 1 + Math.floor((mills * qty) / 4);
  const body = { supplierId: trader.supplier.id, amount: (amount / 100).toFixed(2) };
  await trader.step(await trader.saved('supplier-payments', body), 'post', {}, (model) => {
    refuseIf(amount > -model.accounts.payable, 'overpaid');
    const invoices = trader
      .standing('goods-receipts')
      .sort((a, b) => a.day - b.day)
      .map((receipt) => [
        receipt.id,
        receipt.line.value - total(claimsOn(trader, receipt), (claim) => claim.amount),
      ]);
    let credit = total(invoices, ([, open]) => Math.max(0, -open));
    let left = amount;
    const claims = {};
    for (const [receiptId, open] of invoices.filter((invoice) => invoice[1] > 0)) {
      const credited = Math.min(credit, open);
      const paid = Math.min(left, open - credited);
      [credit, left] = [credit - credited, left - paid];
      if (paid) claims[receiptId] = { amount: paid };
    }
    model.book('payable', 'cash', amount);
    return { claims };
  });
}

function transferOf(trader, { day, warehouse }, to, lines) {
  const fromWarehouseId = trader.ids[warehouse];
  const toWarehouseId = trader.ids[to];
  const lineOf = ({ product, qty, shelf, toShelf }) => ({
    productId: trader.ids[product],
    qty,
    fromShelfId: trader.shelfId(warehouse, shelf),
    toShelfId: trader.shelfId(to, toShelf),
  });
  return trader.saved('transfers', {
    fromWarehouseId,
    toWarehouseId,
    date: trader.day(day),
    lines: lines.map(lineOf),
  });
}

async function reshelve(trader, roll) {
  const lines = roll.lines.map(({ shelf = 'GENERAL', ...line }) => ({
    ...line,
    shelf,
    toShelf: after(SHELVES, shelf),
  }));
  const onto = lines.map((line) => ({ ...line, shelf: line.toShelf }));
  const document = await transferOf(trader, roll, roll.warehouse, lines);
  await trader.step(document, 'post', {}, (model, id) => model.reshelve(id, roll.day, lines, onto));
}

const sendOff = (trader, document, day, lines) =>
  trader.step(document, 'post', {}, (model, id) => ({
    day,
    travelling: model
      .takeOut(id, day, lines, 'in_transit')
      .map((taken, index) => ({ ...lines[index], ...taken })),
  }));

async function dispatch(trader, roll) {
  await sendOff(
    trader,
    await transferOf(trader, roll, after(WAREHOUSES, roll.warehouse), roll.lines),
    roll.day,
    roll.lines,
  );
}

async function loadVan(trader, { day, warehouse, lines: [{ shelf, ...line }] }) {
  const vehicle = await trader.post('/vehicles', { plate: `VAN ${(trader.vans = (trader.vans ?? 0) + 1)}` });
  const body = { vehicleId: vehicle.id, warehouseId: trader.ids[warehouse], date: trader.day(day) };
  await sendOff(
    trader,
    await trader.saved('canvas-loads', {
      ...body,
      lines: [{ productId: trader.ids[line.product], loadedQty: line.qty, price: 1 }],
    }),
    day,
    [line],
  );
}

/** The later step of a document whose goods are on the road. `arrive` books one of its lines. */
async function endJourney(trader, { day, choice }, entity, action, bodyOf, arrive) {
  const document = recent(
    trader.standing(entity).filter(({ travelling }) => travelling),
    choice,
  );
  if (!document) return;
  await trader.step(
    document,
    action,
    { date: trader.day(day), ...bodyOf(document.travelling) },
    (model, id) => {
      refuseIf(day < document.day, 'dated too early');
      for (const line of document.travelling) arrive(model, id, line);
      return { travelling: null };
    },
  );
}

const receiveTransfer = (trader, roll) =>
  endJourney(
    trader,
    roll,
    'transfers',
    'receive',
    () => ({}),
    (model, id, { product, warehouse, qty, value, layers }) =>
      model.bringIn(
        id,
        roll.day,
        { product, warehouse: after(WAREHOUSES, warehouse), qty, value, ages: layers },
        'in_transit',
      ),
  );

function settleVan(trader, roll) {
  const soldOf = (line) => roll.choice % (line.qty + 1);
  const figuresOf = (line) => ({
    productId: trader.ids[line.product],
    soldQty: soldOf(line),
    returnedQty: line.qty - soldOf(line),
  });
  return endJourney(
    trader,
    roll,
    'canvas-loads',
    'settle',
    (lines) => ({ lines: lines.map(figuresOf) }),
    (model, id, line) => {
      const { product, warehouse, qty, value, layers } = line;
      const cost = part(value, soldOf(line), qty);
      const ages = layers
        .flatMap((layer) => Array(layer.qty).fill({ day: layer.day, qty: 1 }))
        .slice(soldOf(line));
      model.book('cogs', 'in_transit', cost);
      if (ages.length)
        model.bringIn(
          id,
          roll.day,
          { product, warehouse, qty: ages.length, value: value - cost, ages },
          'in_transit',
        );
    },
  );
}

/** Makes the next product from this one. A batch of none is ruined. */
async function produce(trader, { day, warehouse, lines: [{ product, qty }], choice }) {
  const output = after(PRODUCTS, product);
  const actualQty = choice % 4;
  if (output === PRODUCTS[0]) return;
  const components = [{ productId: trader.ids[product], qty: 1 }];
  const recipe = await trader.post('/recipes', { productId: trader.ids[output], outputQty: 1, components });
  const order = await trader.saved('production-orders', {
    recipeId: recipe.id,
    plannedQty: qty,
    warehouseId: trader.ids[warehouse],
  });
  await trader.post(`/production-orders/${order.id}/release`);
  await trader.post(`/production-orders/${order.id}/start`, { override: true });
  await trader.step(order, 'complete', { actualQty, date: trader.day(day) }, (model, id) => {
    const [{ value }] = model.takeOut(id, day, [{ product, warehouse, qty }], 'wip');
    if (actualQty) model.bringIn(id, day, { product: output, warehouse, qty: actualQty, value }, 'wip');
    else model.book('adjustment', 'wip', value);
  });
}

async function reverse(trader, { choice }) {
  const document = recent(trader.standing(), choice);
  if (!document) return;
  await trader.step(document, 'reverse', {}, (model, id) => {
    refuseIf(claimsOn(trader, document).length, 'paid or returned');
    model.reverse(id);
    for (const [account, amount] of Object.entries(document.accounts)) model.accounts[account] -= amount;
  });
}

export const STEPS = {
  adjust,
  deliver,
  buy,
  sendBack,
  pay,
  reshelve,
  dispatch,
  receiveTransfer,
  loadVan,
  settleVan,
  produce,
  reverse,
};
