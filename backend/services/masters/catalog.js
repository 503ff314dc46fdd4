import { sql } from 'kysely';
import { firstRepeat } from '../../../domain/collections.js';
import { choice, id, queryFlag, text } from '../../../domain/fields.js';
import { categorySchema, PRODUCT_TYPES, productSchema, unitSchema } from '../../../domain/masters/catalog.js';
import { conflictInField, invalidField } from '../../../domain/refusal.js';
import { rowsOf } from '../../db/sql.js';
import { usedInMessage, usesOf } from '../records/links.js';
import { fromCompany } from '../records/tables.js';

export const units = { entity: 'units', schema: unitSchema, namedBy: 'code', searchedBy: ['name'] };

async function checkNoLoop({ db, company }, { parentId }, { existing }) {
  if (!existing || !parentId) return;
  const loop = await rowsOf(
    db,
    sql`
      with recursive above(id) as (
        select ${parentId}::uuid
        union select parent_id from categories join above using (id) where company_id = ${company.id}
      )
      select 1 from above where id = ${existing.id}`,
  );
  if (loop.length) throw invalidField('parentId', 'A category cannot be inside itself');
}

export const categories = {
  entity: 'categories',
  schema: categorySchema,
  namedBy: 'name',
  filters: { parentId: id },
  prepare: checkNoLoop,
};

const FIXED_ONCE_USED = { baseUnitId: 'base unit', type: 'type' };

export const changedFixedField = (product, existing) =>
  Object.keys(FIXED_ONCE_USED).find((field) => product[field] !== existing[field]);

export const fixedFieldMessage = (field, uses) =>
  `${usedInMessage(uses)}, so its ${FIXED_ONCE_USED[field]} cannot change`;

async function checkFixedFields(context, product, existing) {
  const field = changedFixedField(product, existing);
  const uses = field ? await usesOf(context, existing.id) : [];
  if (!uses.length) return;
  const message = fixedFieldMessage(field, uses);
  throw conflictInField(field, 'in_use', message);
}

// A scan must find exactly one product.
async function checkBarcodeIsFree(context, barcode) {
  const owner = await fromCompany(context, 'products')
    .select('name')
    .where('barcode', '=', barcode)
    .executeTakeFirst();
  if (!owner) return;
  const message = `${owner.name} already has this barcode`;
  throw conflictInField('barcode', 'duplicate', message);
}

async function checkProduct(context, product, { existing }) {
  const unitIds = [product.baseUnitId, ...product.conversions.map(({ unitId }) => unitId)];
  const repeat = firstRepeat(unitIds, (unitId) => unitId);
  if (repeat > 0) throw invalidField(`conversions.${repeat - 1}.unitId`, 'The product already has this unit');
  if (existing) await checkFixedFields(context, product, existing);
  if (product.barcode && product.barcode !== existing?.barcode)
    await checkBarcodeIsFree(context, product.barcode);
}

export const products = {
  entity: 'products',
  schema: productSchema,
  namedBy: 'code',
  searchedBy: ['name', 'barcode'],
  filters: {
    categoryId: id,
    baseUnitId: id,
    defaultShelfId: id,
    type: choice(PRODUCT_TYPES),
    archived: queryFlag,
    barcode: text(),
  },
  prepare: checkProduct,
};
