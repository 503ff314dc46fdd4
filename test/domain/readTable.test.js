import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { readTable } from '../../backend/services/imports/readTable.js';
import { productsImport } from '../../domain/imports/products.js';
import { Refusal } from '../../domain/refusal.js';
import { csv, STYLE, xlsx } from '../support/spreadsheets.js';

const read = (bytes) => readTable(bytes, productsImport.columns);
const fieldsIn = (bytes) => read(bytes).map(({ row, ...fields }) => fields);

const HEADER = ['code', 'name', 'unit', 'weight kg'];
const CLEAN = [HEADER.join(), '00123,Crème brûlée,pc,0.25', 'FL-1,"Flour, strong",kg,1200'];
const PRODUCTS = [
  { code: '00123', name: 'Crème brûlée', unit: 'pc', weightKg: '0.25' },
  { code: 'FL-1', name: 'Flour, strong', unit: 'kg', weightKg: '1200' },
];
const SHEET = {
  name: 'Products',
  rows: [
    HEADER,
    [{ value: 123, style: STYLE.fiveDigits }, 'Crème brûlée', 'pc', { value: '0.25000000000000006' }],
    ['FL-1', 'Flour, strong', 'kg', { value: '1.2E3' }],
  ],
};

const FORMS = {
  'as the template has it': csv(...CLEAN),
  'with semicolons and decimal commas': csv(
    HEADER.join(';'),
    '00123;Crème brûlée;pc;0,25',
    'FL-1;Flour, strong;kg;1.200',
  ),
  'with tabs and thousands': csv(
    HEADER.join('\t'),
    '00123\tCrème brûlée\tpc\t.25',
    'FL-1\tFlour, strong\tkg\t1,200',
  ),
  'in UTF-8 with a byte order mark': iconv.encode(CLEAN.join('\r\n'), 'utf8', { addBOM: true }),
  'in UTF-16': iconv.encode(CLEAN.join('\r\n'), 'utf16'),
  'in Windows-1252': iconv.encode(CLEAN.join('\r\n'), 'win1252'),
  'with mixed line endings': Buffer.from(`${CLEAN[0]}\r\n${CLEAN[1]}\r${CLEAN[2]}`),
  'with other headings in another order': csv(
    'Weight (kg),UNIT,Notes,Product_Name,SKU',
    '0.25,pc,new,Crème brûlée,00123',
    '1200,kg,,"Flour, strong",FL-1',
  ),
  'with stray spaces': csv(
    ' code , name, unit, weight  kg',
    '00123\u00a0, Crème brûlée , pc, 0.25',
    'FL-1, "Flour, strong" , kg, 1 200 ',
  ),
  'with a title and empty rows': csv(
    'Products; all of them, by name',
    '',
    CLEAN[0],
    ',,,',
    CLEAN[1],
    '',
    CLEAN[2],
    ' ',
  ),
  'with a comma at the end of each row': csv(CLEAN[0], `${CLEAN[1]},`, `${CLEAN[2]},`),
  'as a workbook': xlsx(SHEET),
  'as a workbook with a cover and a hidden copy': xlsx(
    { rows: [['Read me']] },
    { ...SHEET, hidden: true },
    SHEET,
  ),
};

for (const [form, bytes] of Object.entries(FORMS)) {
  test(`products are read ${form}`, () => assert.deepEqual(fieldsIn(bytes), PRODUCTS));
}

test('other Windows encodings are read, as is an accent that first appears far down the file', () => {
  const lastName = (name, encoding, filler = '') =>
    read(iconv.encode(`code,name,unit\n${filler}A,${name},kg`, encoding)).at(-1).name;
  for (const name of ['Crêpe', 'Gruyère', 'Ø 12 mm', '25 m²', '£1 coin'])
    assert.equal(lastName(name, 'win1252'), name);
  assert.equal(lastName('Мука пшеничная', 'win1251'), 'Мука пшеничная');
  for (const encoding of ['utf8', 'win1252'])
    assert.equal(lastName('Café', encoding, 'B,Plain white flour,kg\n'.repeat(15_000)), 'Café');
});

test('every bad cell is named by the row that a spreadsheet shows', () => {
  const file = csv('Products', '', CLEAN[0], 'A,"Two', 'lines",pc,heavy', '', 'B,,pc,-1');
  assert.throws(() => read(file), {
    status: 422,
    message: 'Row 4, weight kg: Enter a number (and 2 more)',
    fields: {
      'rows.4.weight kg': 'Enter a number',
      'rows.6.name': 'Required',
      'rows.6.weight kg': 'Cannot be negative',
    },
  });
});

const weights = (delimiter, ...figures) =>
  read(
    csv(HEADER.join(delimiter), ...figures.map((figure) => ['A', 'A', 'pc', `"${figure}"`].join(delimiter))),
  ).map(({ weightKg }) => weightKg);

test('another figure in the file settles what 1,000 means', () => {
  assert.deepEqual(weights(';', '1,000', '2,5'), ['1', '2.5']);
  assert.deepEqual(weights(';', '1,000', '$2.50'), ['1000', '2.5']);
  assert.deepEqual(weights(',', '1.000', '1.000.000'), ['1000', '1000000']);
  assert.deepEqual(weights(',', '1.125'), ['1.125']);
});

test('a figure that nothing settles is refused', () => {
  assert.throws(() => weights(',', '1,000', '7'), /Row 2, weight kg: 1,000 could mean 1000 or a decimal/);
  assert.throws(() => weights(';', '1.250'), /Write 1250 or 1.2500/);
  assert.throws(() => weights(',', '1.41E+03'), /in full/);
  assert.throws(() => weights(';', '2,5', '2.5', '1,000'), /Row 4/);
});

const REFUSED = {
  'an empty file': [Buffer.alloc(0), /is empty/],
  'a header alone': [csv(CLEAN[0]), /no rows under its header/],
  'a missing column': [csv('code;name', 'A;Apple'), /the column “unit”$/],
  'a doubled column': [csv('code,name,unit,Name', 'A,Apple,pc,Pear'), /more than one “name”/],
  'an unquoted decimal comma': [csv(CLEAN[0], 'A,Apple,pc,2,5'), /Row 2, column 5: .* more cells/],
  'an unquoted decimal comma before a blank cell': [
    csv(`${CLEAN[0]},barcode`, 'A,Apple,pc,2,5,', 'B,Pear,pc,1,'),
    /Row 2, column 6/,
  ],
  'an unclosed quotation mark': [
    csv(CLEAN[0], 'A,"Apple,pc,1', 'B,Pear,pc,1'),
    /Row 2, column 2: .* not closed/,
  ],
  'a code that a spreadsheet rounded': [csv(CLEAN[0], '5.90123E+12,Apple,pc,1'), /Row 2, code: .* as text/],
  'a code that a spreadsheet took for a date': [
    xlsx({ rows: [HEADER, [{ value: 46024, style: STYLE.dateAndTime }, 'A', 'pc']] }),
    /Row 2, code: .* 2026-01-02/,
  ],
  'a failed formula': [
    xlsx({ rows: [HEADER, ['A', 'A', 'pc', { type: 'e', value: '#N/A' }]] }),
    /weight kg: .* #N\/A/,
  ],
  'an essay in a cell': [xlsx({ rows: [HEADER, ['A', 'A'.repeat(30_000), 'pc']] }), /name: .* too long/],
  'two sheets of products': [xlsx(SHEET, { ...SHEET, name: 'More' }), /“Products” and “More”/],
  'half a workbook': [xlsx(SHEET).subarray(0, 400), /damaged/],
  'an old Excel file': [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old XLS/],
  'a picture': [Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), /not a CSV or XLSX/],
  'row 50,001': [csv(CLEAN[0], 'A,Apple,pc,1\n'.repeat(50_001)), /more than 50,000 rows/],
  'millions of empty cells': [csv(CLEAN[0], ','.repeat(3_000_000)), /more than 2,000,000 cells/],
  'a workbook that unzips hugely': [xlsx({ ...SHEET, moreXml: ' '.repeat(65 * 2 ** 20) }), /more than 64 MB/],
};

for (const [fault, [bytes, message]] of Object.entries(REFUSED)) {
  test(`${fault} is refused`, () => assert.throws(() => read(bytes), { constructor: Refusal, message }));
}

test('a stray cell in the far corner of a sheet does not make the grid between', () => {
  const moreXml = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  assert.deepEqual(fieldsIn(xlsx({ ...SHEET, moreXml })), PRODUCTS);
});

test('a file damaged at random is read or refused, and never crashes the reader', () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 });
  const property = fc.property(fc.constantFrom(...Object.values(FORMS)), damage, (file, changes) => {
    const bytes = Buffer.from(file);
    for (const [position, byte] of changes) bytes[position % bytes.length] = byte;
    try {
      return read(bytes).length > 0;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
    }
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});
