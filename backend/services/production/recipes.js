import { sql } from 'kysely';
import { id } from '../../../domain/fields.js';
import { recipeSchema } from '../../../domain/masters/recipe.js';
import { conflictInField, invalidField } from '../../../domain/refusal.js';
import { rowsOf } from '../../db/sql.js';
import { badLine, completeLines, keepFactors } from '../documents/lines.js';
import { usedInMessage, usesOf } from '../records/links.js';

/** The product itself, and every product that the other recipes make from it at any depth. */
async function productsMadeFrom({ db, company }, productId, exceptRecipeId = null) {
  const rows = await rowsOf(
    db,
    sql`
      with recursive made(id) as (
        select ${productId}::uuid
        union
        select (select product_id from recipes where company_id = ${company.id} and id = link.owner_id)
        from made, lateral (
          select owner_id from record_links
          where company_id = ${company.id} and target_id = made.id and owner_entity = 'recipes'
            and owner_id is distinct from ${exceptRecipeId}::uuid offset 0) link
      )
      select id from made`,
  );
  return new Set(rows.map((row) => row.id));
}

async function checkNoLoop(context, { productId, components }, { existing, find }) {
  const made = await productsMadeFrom(context, productId, existing?.id);
  const index = components.findIndex((line) => made.has(line.productId));
  if (index < 0) return;
  const product = find('products', productId);
  const component = find('products', components[index].productId);
  const through = component === product ? '' : `, and ${component.name} is made from ${product.name}`;
  throw badLine(index, 'productId', `A recipe cannot contain its own product${through}`, 'components');
}

async function checkKeepsProduct(context, recipe, existing) {
  const uses = existing && existing.productId !== recipe.productId ? await usesOf(context, existing.id) : [];
  if (!uses.length) return;
  const message = `${usedInMessage(uses)}, so its product cannot change`;
  throw conflictInField('productId', 'in_use', message);
}

async function prepareRecipe(context, recipe, { existing, find }) {
  const product = find('products', recipe.productId);
  if (product.type === 'service')
    throw invalidField('productId', `${product.name} is a service, so it cannot be made`);
  const components = completeLines(keepFactors(recipe.components, existing?.components), find, {
    list: 'components',
  });
  await checkKeepsProduct(context, recipe, existing);
  await checkNoLoop(context, recipe, { existing, find });
  // The database puts the product's name in front, and keeps it up to date.
  return { ...recipe, components, name: recipe.variant ?? '' };
}

export const recipes = {
  entity: 'recipes',
  schema: recipeSchema,
  namedBy: 'name',
  uniqueWithin: 'id',
  filters: { productId: id },
  prepare: prepareRecipe,
};
