// An invented maker of granola and jam. Every name and figure here is made up.
export const PROFILE = { name: 'Larkspur Pantry', currency: 'USD' };

export const SUPPLIERS = [
  { name: 'Tern Valley Mills', paymentTermDays: 30 },
  { name: 'Verger Saint-Éloi', paymentTermDays: 14 },
  { name: 'Oakhollow Nut & Honey Cooperative', paymentTermDays: 30 },
  { name: 'Clearwater Glass and Packaging', paymentTermDays: 45 },
];

const bought = (category, unit, rows) =>
  rows.map(([code, name, cost, reorderLevel, shelf, supplier]) => ({
    code,
    name,
    cost,
    reorderLevel,
    shelf,
    supplier,
    category,
    unit,
  }));

export const MATERIALS = [
  ...bought('Ingredients', 'kg', [
    ['ING-01', 'Rolled oats', '1.35', 300, 'A-1', 0],
    ['ING-02', 'Cane sugar', '1.10', 250, 'A-1', 0],
    ['ING-03', 'Cocoa powder', '7.80', 40, 'A-2', 0],
    ['ING-04', 'Strawberries, frozen', '3.60', 200, 'COLD', 1],
    ['ING-05', 'Apricots, halved and frozen', '3.15', 200, 'COLD', 1],
    ['ING-06', 'Apple pectin', '24.00', 5, 'A-2', 1],
    ['ING-07', 'Wildflower honey', '6.90', 80, 'A-2', 2],
    ['ING-08', 'Almonds, flaked', '9.40', 60, 'A-10', 2],
    ['ING-09', 'Hazelnuts, roasted', '11.25', 120, 'A-10', 2],
    ['ING-10', 'Vanilla pods', '210.00', 2, 'A-10', 1],
  ]),
  ...bought('Packaging', 'pc', [
    ['PAK-01', 'Glass jar with lid, 340 ml', '0.42', 2000, 'B-1', 3],
    ['PAK-02', 'Stand-up pouch, 500 g', '0.185', 1500, 'B-1', 3],
    ['PAK-03', 'Gift box for three jars', '1.30', 150, 'B-2', 3],
  ]),
];

const made = ([code, name, cost, price, weightKg, machine], per100) => ({
  code,
  name,
  cost,
  price,
  weightKg,
  machine,
  per100,
  category: 'Finished goods',
  unit: 'pc',
  reorderLevel: 240,
  shelf: 'C-1',
});

/** `per100` is the recipe for a hundred pieces. */
export const GOODS = [
  made(['GRA-01', 'Honey almond granola, 500 g', '1.75', '5.90', '0.52', 'Tunnel oven'], {
    'ING-01': 36,
    'ING-07': 8,
    'ING-08': 6,
    'PAK-02': 100,
  }),
  made(['GRA-02', 'Cocoa hazelnut granola, 500 g', '1.65', '6.20', '0.52', 'Tunnel oven'], {
    'ING-01': 35,
    'ING-02': 6,
    'ING-03': 3,
    'ING-09': 6,
    'PAK-02': 100,
  }),
  made(['JAM-01', 'Strawberry jam, 340 g', '1.45', '4.80', '0.55', 'Jam kettle'], {
    'ING-04': 22,
    'ING-02': 15,
    'ING-06': '0.3',
    'PAK-01': 100,
  }),
  made(['JAM-02', 'Apricot jam, 340 g', '1.35', '4.60', '0.55', 'Jam kettle'], {
    'ING-05': 22,
    'ING-02': 15,
    'ING-06': '0.3',
    'PAK-01': 100,
  }),
  made(['SPR-01', 'Crème de noisettes, 340 g', '2.90', '8.50', '0.55', 'Stone grinder'], {
    'ING-09': 18,
    'ING-02': 12,
    'ING-03': 4,
    'PAK-01': 100,
  }),
];

export const CUSTOMERS = [
  { customerName: 'Café Ondine', destination: '4 Quay Street, Eastmere' },
  { customerName: 'Greenfinch Grocers', destination: '118 Station Road, Aldwick' },
  { customerName: 'Hotel Bellweather', destination: 'The Esplanade, Eastmere' },
  { customerName: 'Northgate Farm Shop', destination: 'Mill Lane, Thornby' },
];

export const DRIVERS = ['Ana', 'Kofi', 'Mei'];

export const BREAKDOWNS = ['Belt slipped', 'Belt slipped', 'Overheated', 'Sensor fault', 'Blocked outlet'];
