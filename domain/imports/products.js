import { PRODUCT_TYPES, categorySchema, productSchema, unitSchema } from '../masters/catalog.js';

const { code, name, type, reorderLevel, barcode, weightKg } = productSchema.shape;

/** How any other file names a product. */
export const PRODUCT_CODE = {
  title: 'product code',
  aliases: ['code', 'item code', 'sku'],
  type: 'code',
  schema: code,
  required: true,
};

export const productsImport = {
  name: 'products',
  title: 'Products',
  noun: 'product',
  entity: 'products',
  explain: 'A product whose code you already have is updated. New units and categories are created.',
  columns: {
    code: { ...PRODUCT_CODE, title: 'code', aliases: [PRODUCT_CODE.title, ...PRODUCT_CODE.aliases] },
    name: { title: 'name', aliases: ['product name', 'item name'], schema: name, required: true },
    unit: { title: 'unit', aliases: ['base unit', 'uom'], schema: unitSchema.shape.code, required: true },
    type: { title: 'type', type: 'choice', schema: type, hint: PRODUCT_TYPES.join(' or ') },
    category: { title: 'category', schema: categorySchema.shape.name },
    reorderLevel: {
      title: 'reorder level',
      aliases: ['reorder point'],
      type: 'figure',
      schema: reorderLevel,
    },
    barcode: { title: 'barcode', aliases: ['ean', 'upc', 'gtin'], type: 'code', schema: barcode },
    weightKg: { title: 'weight kg', type: 'figure', schema: weightKg },
  },
};
