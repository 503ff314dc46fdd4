import { categorySchema, unitSchema } from '../../../domain/masters/catalog';
import { shelfSchema, warehouseSchema } from '../../../domain/masters/places';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/Fields';
import { ReferenceField, WarehouseField } from '../../components/form/ReferenceField';

export const units = {
  entity: 'units',
  title: 'Units',
  icon: 'ruler',
  emptyText: 'Add the units you count and buy in, such as pc, box and kg.',
  schema: unitSchema,
  cardOf: (unit) => ({ title: unit.code, subtitle: unit.name }),
  Fields: () => (
    <Card title="Unit">
      <TextField
        name="code"
        label="Code"
        required
        autoCapitalize="none"
        hint="Shown beside quantities, such as kg"
      />
      <TextField name="name" label="Name" />
    </Card>
  ),
};

export const categories = {
  entity: 'categories',
  title: 'Categories',
  icon: 'shape-outline',
  emptyText: 'Categories group products, so that you can count one group at a time.',
  schema: categorySchema,
  cardOf: (category) => ({
    title: category.name,
    subtitle: category.parentName && `In ${category.parentName}`,
  }),
  Fields: () => (
    <Card title="Category">
      <TextField name="name" label="Name" required />
      <ReferenceField name="parentId" label="Inside" placeholder="No other category" />
    </Card>
  ),
};

export const warehouses = {
  entity: 'warehouses',
  title: 'Warehouses',
  icon: 'warehouse',
  emptyText: 'Add each place where you keep stock.',
  schema: warehouseSchema,
  cardOf: (warehouse) => ({ title: warehouse.name, subtitle: warehouse.address }),
  Fields: () => (
    <Card title="Warehouse">
      <TextField name="name" label="Name" required />
      <TextField name="address" label="Address" />
    </Card>
  ),
};

export const shelves = {
  entity: 'shelves',
  title: 'Shelves',
  icon: 'bookshelf',
  emptyText: 'Every warehouse comes with one shelf. Add a warehouse first.',
  schema: shelfSchema,
  cardOf: (shelf) => ({ title: shelf.code, subtitle: shelf.warehouseName }),
  Fields: () => (
    <Card title="Shelf">
      <WarehouseField />
      <TextField
        name="code"
        label="Code"
        required
        autoCapitalize="characters"
        hint="Counts and picking follow this order"
      />
    </Card>
  ),
};
