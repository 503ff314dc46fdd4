import { Company } from './company.js';
import { Count } from './count.js';

/** A count of "Item 1" to "Item <size>", each with 20 in stock at 2.00. */
export async function countOfItems(server, size, fields) {
  const company = await Company.open(server);
  const file = (header, rowOf) =>
    Buffer.from([header, ...Array.from({ length: size }, (_, index) => rowOf(index + 1))].join('\n'));
  await company.post(
    '/imports/products',
    file('code,name,unit', (n) => `P-${n},Item ${n},pc`),
  );
  const stock = file('product code,warehouse,quantity,unit cost', (n) => `P-${n},W1,20,2`);
  const { adjustmentIds } = await company.post('/imports/opening-stock', stock);
  for (const id of adjustmentIds) await company.post(`/adjustments/${id}/post`);
  const count = await Count.open(company, fields);
  const item = (n) => ({ id: count.lines[n - 1].productId });
  return { company, count, item, screen: `stock-counts/view?id=${count.id}` };
}

/** Waits until the line on top is for this product. */
export const isAt = (phone, name) =>
  phone.page.getByRole('group', { name: 'Line to count' }).getByText(name, { exact: true }).waitFor();

/** Types into whatever has the focus, with Enter after each, as a keyboard or a keyboard-style scanner does. */
export async function keyIn({ page }, ...texts) {
  for (const text of texts) await page.keyboard.type(`${text}\n`);
}

export async function findLine(phone, name) {
  await phone.pick('Find a line', name);
  await isAt(phone, name);
}
