import { PRINT_STYLE } from '../../theme/print';
import { markup } from './html';

const headed = (title, body) => markup`${title && markup`<h2>${title}</h2>`}${body}`;

/** Rows of `[label, value]`. A row with no value is left out. */
export const printedFacts = ({ title, facts }) =>
  headed(
    title,
    markup`<dl>${facts
      .filter((fact) => fact?.[1])
      .map(([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`,
  );

/** `columns` are `{label, figure?, blank?}`; a blank one is a box to write in. `rows` and `totals` are arrays of text. */
export function printedTable({ title, columns, rows, totals }) {
  const looks = columns.map(({ figure, blank }) => (blank ? 'blank' : figure ? 'figure' : 'words'));
  const cells = (texts) => looks.map((look, index) => markup`<td class="${look}">${texts[index]}</td>`);
  return headed(
    title,
    markup`<table>
      <thead><tr>${columns.map(({ label }, index) => markup`<th class="${looks[index]}">${label}</th>`)}</tr></thead>
      <tbody>
        ${rows.map((row) => markup`<tr>${cells(row)}</tr>`)}
        ${totals && markup`<tr class="totals">${cells(totals)}</tr>`}
      </tbody>
    </table>`,
  );
}

/** A line to sign on for each label. */
export const printedSignatures = (labels) =>
  markup`<div class="signatures">${labels.map((label) => markup`<p>${label}</p>`)}</div>`;

/** The HTML of a page. Its `sections` come from the functions above. */
export const printedPage = ({ company, title, facts = [], sections, landscape }) =>
  markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        <style>@page { size: A4 ${landscape && 'landscape'}; margin: 12mm; } ${markup([PRINT_STYLE])}</style>
      </head>
      <body>
        <header><h1>${title}</h1><p>${company.name}</p></header>
        ${printedFacts({ facts })}
        ${sections}
      </body>
    </html>`.text;
