import { seesFigures, stockCount } from '../../../domain/counts/stockCount.js';
import { conflict, forbidden } from '../../../domain/refusal.js';
import { requireDocument } from '../documents/rows.js';

export const requireCount = (context, id) => requireDocument(context, stockCount.entity, id);

export function checkOpen({ number, status }) {
  if (status !== 'open')
    throw conflict('count_closed', `${number} is already ${status}, so it takes no more figures`);
}

export function checkSeesFigures({ user }, count) {
  if (!seesFigures(count, user.role))
    throw forbidden(`${count.number} is a blind count, so an owner or an admin reviews and finalizes it`);
}
