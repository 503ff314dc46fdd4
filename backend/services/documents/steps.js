import { fingerprintOf } from '../records/retries.js';

/** The columns that say who took an action and when, and who first posted the document to the books. */
export function stepColumns({ user, now, postedIds }, document, action, input = {}) {
  const step = { action, doneBy: user.id, doneAt: now.toISOString(), fingerprint: fingerprintOf(input) };
  const isFirstPosting = !document.postedAt && postedIds.has(document.id);
  return {
    history: [...document.history, step],
    ...(isFirstPosting && { postedBy: user.id, postedAt: now }),
  };
}
