// The parts of an XLSX file, read as they stream past. Reading a sheet as a grid would fill whatever range it
// claims, and lose the number formats that hold a code's leading zeros.
import { posix } from 'node:path';
import AdmZip from 'adm-zip';
import { Parser } from 'saxen';
import SSF from 'ssf';

const withoutPrefix = (name) => name.slice(name.indexOf(':') + 1);

/** Characters that XML cannot hold are written like _x000D_. */
const unescaped = (text) =>
  text.replace(/_x([0-9A-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** Calls `open[tag](attributes)` and `close[tag](text)` through an XML part, until `isDone()`. */
function walk(xml, { open = {}, close = {}, isDone }, allowance) {
  const [onOpen, onClose] = [open, close].map((handlers) => new Map(Object.entries(handlers)));
  const parser = new Parser();
  let text = '';
  parser.on('openTag', (tag, attributes, decode) => {
    allowance.xmlElements(1);
    text = '';
    onOpen.get(withoutPrefix(tag))?.(attributes(), decode);
  });
  parser.on('text', (value, decode) => (text += decode(value)));
  parser.on('cdata', (value) => (text += value));
  parser.on('closeTag', (tag) => {
    onClose.get(withoutPrefix(tag))?.(text);
    if (isDone?.()) parser.stop();
  });
  parser.parse(xml);
}

/** Gathers the runs of a formatted string, less the phonetic guide that Japanese Excel adds. */
export function stringRuns() {
  const runs = [];
  return {
    close: { t: (text) => runs.push(text), rPh: () => runs.pop() },
    take: () => unescaped(runs.splice(0).join('')),
  };
}

function linksOf(read) {
  const links = [];
  const Relationship = ({ Id, Type, Target }) =>
    links.push({ id: Id, type: posix.basename(Type), path: posix.resolve('/xl', Target).slice(1) });
  read('xl/_rels/workbook.xml.rels', { open: { Relationship } });
  return new Map(links.flatMap(({ id, type, path }) => [id, type].map((key) => [key, path])));
}

function sharedStrings(read, path) {
  const strings = [];
  const runs = stringRuns();
  const si = () => strings.push(runs.take().trim());
  if (path) read(path, { close: { ...runs.close, si } });
  return strings;
}

/** The number format of each cell style. */
function numberFormats(read, path) {
  const codes = new Map(Object.entries(SSF.get_table()));
  const formats = [];
  let inCellStyles = false;
  const open = {
    numFmt: ({ numFmtId, formatCode }, decode) => codes.set(numFmtId, decode(formatCode)),
    cellXfs: () => (inCellStyles = true),
    xf: ({ numFmtId }) => inCellStyles && formats.push(codes.get(numFmtId)),
  };
  if (path) read(path, { open, close: { cellXfs: () => (inCellStyles = false) } });
  return formats;
}

export function openWorkbook(bytes, allowance) {
  const zip = new AdmZip(bytes);
  function read(path, handlers) {
    const entry = zip.getEntry(path);
    // Unzipping stops at the size that an entry declares.
    allowance.unzippedBytes(entry.header.size);
    walk(entry.getData().toString(), handlers, allowance);
  }

  const paths = linksOf(read);
  const workbook = {
    read,
    sheets: [],
    strings: sharedStrings(read, paths.get('sharedStrings')),
    formats: numberFormats(read, paths.get('styles')),
  };
  function sheet({ name, state = 'visible', ...others }, decode) {
    const [, id] = Object.entries(others).find(([key]) => withoutPrefix(key) === 'id');
    if (state === 'visible') workbook.sheets.push({ name: decode(name), path: paths.get(id) });
  }
  const workbookPr = ({ date1904 }) => (workbook.date1904 = ['1', 'true'].includes(date1904));
  read('xl/workbook.xml', { open: { sheet, workbookPr } });
  return workbook;
}
