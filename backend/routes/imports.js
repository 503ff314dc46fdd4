import { queryFlag, wholeNumber } from '../../domain/fields.js';
import { importPermission } from '../../domain/imports/kinds.js';
import { LIMITS } from '../../domain/limits.js';
import { csvFile } from '../controllers/csv.js';
import { importFile } from '../services/imports/importFile.js';
import { openingStockImports } from '../services/imports/openingStock.js';
import { productImports } from '../services/imports/products.js';
import { downtimeImports } from '../services/machines/importLog.js';
import { queryOf } from './shared/schemas.js';

const titlesOf = ({ columns }) =>
  Object.values(columns).map(({ title, required }) => (required ? title : `${title} (optional)`));

const importRoute = (kind) => ({
  method: 'post',
  path: `/imports/${kind.name}`,
  permission: importPermission(kind),
  summary: `Import a CSV or XLSX file with the columns ${titlesOf(kind).join(', ')}`,
  // A bare `?dryRun` is refused, where taking it as missing would write.
  query: queryOf({ previewRows: wholeNumber(0, LIMITS.importRows) }).extend({ dryRun: queryFlag.optional() }),
  takesFile: true,
  locks: false,
  handle: (context, { query, body }) => importFile(context, kind, body, query),
});

function templateRoute(kind) {
  const headings = Object.values(kind.columns).map(({ title }) => ({ label: title }));
  return {
    method: 'get',
    path: `/imports/${kind.name}/template`,
    permission: importPermission(kind),
    summary: 'A CSV file with the header row, to fill in',
    handle: () => csvFile(`${kind.name}-template`, headings, []),
  };
}

export const importRoutes = [productImports, openingStockImports, downtimeImports].flatMap((kind) => [
  importRoute(kind),
  templateRoute(kind),
]);
