import { ENTITIES } from '../../domain/references.js';

const LISTS = [
  ...Object.keys(ENTITIES).filter((entity) => !['users', 'documents'].includes(entity)),
  'stock-balances',
  'stock-moves',
];

/** Everything that a company has stored, as the API gives it, by path. */
export async function readEverything(owner) {
  const replies = {
    '/company': await owner.get('/company'),
    '/account-map': await owner.get('/account-map'),
  };
  for (const list of LISTS) replies[`/${list}`] = await owner.all(`/${list}`);
  for (const { id } of replies['/stock-counts']) {
    replies[`/stock-counts/${id}`] = await owner.get(`/stock-counts/${id}`);
    replies[`/stock-counts/${id}/entries`] = await owner.all(`/stock-counts/${id}/entries`);
  }
  return replies;
}
