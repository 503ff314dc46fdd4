import { ENTITIES } from '../../../domain/references.js';
import { notFound } from '../../../domain/refusal.js';
import { plural } from '../../../domain/words.js';
import { changeBody, createBody } from './schemas.js';

function readRoutes(entity, query, { list, read }) {
  const { noun } = ENTITIES[entity];
  const route = { method: 'get', permission: `read:${entity}` };
  return [
    {
      ...route,
      path: `/${entity}`,
      summary: `List ${plural(noun)}`,
      query,
      handle: (context, input) => list(context, input.query),
    },
    {
      ...route,
      path: `/${entity}/:id`,
      summary: `Read one ${noun}`,
      handle: (context, { id }) => read(context, id),
    },
  ];
}

/** The five routes that master lists and documents both have, given what each of them does. */
export function recordRoutes({ entity, schema }, query, { create, update, remove, ...readers }) {
  const { noun } = ENTITIES[entity];
  const route = { path: `/${entity}/:id`, permission: `write:${entity}` };
  return [
    ...readRoutes(entity, query, readers),
    {
      ...route,
      method: 'post',
      path: `/${entity}`,
      summary: `Create one ${noun}`,
      body: createBody(schema),
      status: 201,
      handle: (context, { body }) => create(context, body),
    },
    {
      ...route,
      method: 'put',
      summary: `Change one ${noun}`,
      ...changeBody(schema),
      handle: (context, { id, body }) => update(context, id, body),
    },
    {
      ...route,
      method: 'delete',
      summary: `Delete one ${noun}`,
      status: 204,
      handle: (context, { id }) => remove(context, id),
    },
  ];
}

/** List and read, for records that only posting makes. `list` must take an `id` filter. */
export function readOnlyRoutes(entity, query, list) {
  async function read(context, id) {
    const { items } = await list(context, { id, limit: 1 });
    if (!items.length) throw notFound(ENTITIES[entity].noun);
    return items[0];
  }
  return readRoutes(entity, query, { list, read });
}
