import AdmZip from 'adm-zip';
import Papa from 'papaparse';

export const csv = (...lines) => Buffer.from(`${lines.join('\n')}\n`);

/** The rows of a CSV file, each by its headings. */
export const rowsOfCsv = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** Cell styles, by the number format that each shows. */
export const STYLE = { fiveDigits: 1, dateAndTime: 2 };

const STYLES = `<styleSheet>
  <numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts>
  <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="22"/></cellXfs>
</styleSheet>`;

function cellXml(cell, address, strings) {
  if (cell === null) return '';
  const {
    value,
    type = 'n',
    style = 0,
  } = typeof cell === 'string' ? { type: 's', value: strings.push(cell) - 1 } : cell;
  return `<c r="${address}" t="${type}" s="${style}"><v>${value}</v></c>`;
}

function rowXml(cells, number, strings) {
  const address = (position) => String.fromCharCode(65 + position) + number;
  return `<row r="${number}">${cells.map((cell, position) => cellXml(cell, address(position), strings)).join('')}</row>`;
}

/**
 * A workbook of sheets, each `{name, rows, hidden, moreXml}`. A cell is text, null, or `{value, type, style}` as the
 * file stores it.
 */
export function xlsx(...sheets) {
  const zip = new AdmZip();
  const strings = [];
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`;
  const links = [link('a', 'styles', 'styles.xml'), link('b', 'sharedStrings', 'sharedStrings.xml')];
  const tabs = sheets.map(({ name = 'Sheet1', rows, hidden, moreXml = '' }, index) => {
    const data = rows.map((cells, row) => rowXml(cells, row + 1, strings)).join('');
    zip.addFile(
      `xl/worksheets/${index}.xml`,
      `<worksheet><sheetData>${data}${moreXml}</sheetData></worksheet>`,
    );
    links.push(link(`s${index}`, 'worksheet', `worksheets/${index}.xml`));
    return `<sheet name="${name}" r:id="s${index}" state="${hidden ? 'hidden' : 'visible'}"/>`;
  });
  zip.addFile('xl/workbook.xml', `<workbook><sheets>${tabs.join('')}</sheets></workbook>`);
  zip.addFile('xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`);
  zip.addFile(
    'xl/sharedStrings.xml',
    `<sst>${strings.map((text) => `<si><t>${text}</t></si>`).join('')}</sst>`,
  );
  zip.addFile('xl/styles.xml', STYLES);
  return zip.toBuffer();
}
