// Takes a document from one status to the next, once. docs/extending.md describes a document `type`.
import { ENTITIES } from '../../../domain/references.js';
import { conflict } from '../../../domain/refusal.js';
import { spelled } from '../../../domain/words.js';
import { takeNumber } from '../ledger/numbers.js';
import { checkVersion, fingerprintOf } from '../records/retries.js';
import { reverseDocument } from './reverse.js';
import { requireDocument, updateDocument } from './rows.js';
import { stepColumns } from './steps.js';

function checkAllowed(type, document, action) {
  const { noun } = ENTITIES[type.entity];
  if (document.reversedById) throw conflict('reversed', `This ${noun} has been reversed`);
  if (document.reversalOfId)
    throw conflict('reversal', `This ${noun} is a reversal, which takes no further action`);
  if (!type.transitions[action].from.includes(document.status)) {
    throw conflict(
      'wrong_status',
      `You cannot ${action} this ${noun} while its status is ${spelled(document.status)}`,
    );
  }
}

function repeat(context, type, document, step, input) {
  if (step.fingerprint !== fingerprintOf(input)) {
    throw conflict('already_done', `That was already done to ${document.number}, with other figures`);
  }
  return step.action === 'reverse' ? requireDocument(context, type.entity, document.reversedById) : document;
}

/** Gives the document afterwards or, for `reverse`, the reversing document. */
export async function act(context, type, id, action, { version, ...input } = {}) {
  const document = await requireDocument(context, type.entity, id);
  const done = document.history.find((step) => step.action === action);
  if (done) return repeat(context, type, document, done, input);
  checkAllowed(type, document, action);
  checkVersion(document, version);
  if (action === 'reverse') return reverseDocument(context, type, document);

  const numbered = !document.number && { number: await takeNumber(context, type, document.date) };
  const outcome = await type.actions?.[action]?.(context, { ...document, ...numbered }, input);
  return updateDocument(context, document, {
    ...numbered,
    ...stepColumns(context, document, action, input),
    status: type.transitions[action].to,
    ...outcome,
  });
}
