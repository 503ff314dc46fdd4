// Saving checks shape and references only, so a draft that could not be posted yet can still be kept.
import { initialStatusOf, isEditable } from '../../../domain/documents/lifecycle.js';
import { ENTITIES } from '../../../domain/references.js';
import { conflict } from '../../../domain/refusal.js';
import { spelled } from '../../../domain/words.js';
import { changesTo } from '../records/changes.js';
import { relink, usedInMessage, usesOf } from '../records/links.js';
import { resolveReferences } from '../records/references.js';
import { checkSameCreate, fingerprintOf } from '../records/retries.js';
import { onRecord } from '../records/tables.js';
import { keepFactors } from './lines.js';
import { documentOf, findDocumentRow, insertDocument, replaceContent, requireDocument } from './rows.js';

async function complete(context, type, input, existing) {
  const find = await resolveReferences(context, input);
  const dated = { ...input, date: input.date ?? context.today };
  if (existing?.lines) dated.lines = keepFactors(input.lines, existing.lines);
  return (await type.prepare?.(context, dated, { existing, find })) ?? dated;
}

function checkEditable(type, document, verb) {
  if (isEditable(type, document)) return;
  const { noun } = ENTITIES[type.entity];
  throw conflict('not_a_draft', `This ${noun} is ${spelled(document.status)}, so it cannot be ${verb}`);
}

export async function createDraft(context, type, { id, ...input }) {
  const identity = { ...input, entity: type.entity };
  const earlier = id && (await findDocumentRow(context, id));
  if (earlier) {
    checkSameCreate(earlier, identity);
    return documentOf(earlier);
  }
  const content = await complete(context, type, input);
  const document = await insertDocument(context, {
    id,
    entity: type.entity,
    status: initialStatusOf(type),
    fingerprint: fingerprintOf(identity),
    content,
  });
  await relink(context, type.entity, [{ id: document.id, after: content }]);
  return (await type.afterSave?.(context, document)) ?? document;
}

export async function updateDraft(context, type, id, body) {
  const existing = await requireDocument(context, type.entity, id);
  checkEditable(type, existing, 'changed');
  const content = await changesTo(existing, body, type.schema, (input) =>
    complete(context, type, input, existing),
  );
  if (!content) return existing;
  const document = await replaceContent(context, existing, content);
  await relink(context, type.entity, [{ id, before: existing, after: content }]);
  return (await type.afterSave?.(context, document, existing)) ?? document;
}

export async function deleteDraft(context, type, id) {
  const document = await requireDocument(context, type.entity, id);
  checkEditable(type, document, 'deleted');
  const uses = await usesOf(context, id);
  if (uses.length) throw conflict('in_use', usedInMessage(uses));
  await type.beforeDelete?.(context, document);
  await onRecord(context.db.deleteFrom('documents'), context.company, id).execute();
  await relink(context, type.entity, [{ id, before: document }]);
}
