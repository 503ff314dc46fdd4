import { LIGHT } from './tokens';

/** Paper is always light. */
export const PRINT_STYLE = `
  @page { @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 9pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${LIGHT.text}; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; }
  header { border-bottom: 2pt solid ${LIGHT.action}; padding-bottom: 4pt; overflow-wrap: anywhere; }
  h1 { font-size: 17pt; margin: 0; }
  h2 { font-size: 11pt; margin: 14pt 0 4pt; break-after: avoid; }
  p, dd { margin: 0; }
  dl { display: flex; flex-wrap: wrap; gap: 6pt 24pt; margin: 8pt 0; }
  dt, th { color: ${LIGHT.muted}; font-size: 8pt; }
  dd { font-weight: 600; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; margin-top: 6pt; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 5pt; border-bottom: 0.5pt solid ${LIGHT.line}; text-align: left; vertical-align: top; }
  th { background: ${LIGHT.mutedTint}; vertical-align: bottom; }
  td.words { max-width: 70mm; overflow-wrap: break-word; }
  .figure { text-align: right; font-variant-numeric: tabular-nums; }
  td.figure { white-space: nowrap; }
  td.blank { width: 28mm; height: 8mm; border: 0.5pt solid ${LIGHT.fieldLine}; }
  .totals td { font-weight: 600; border-top: 1pt solid ${LIGHT.text}; border-bottom: 0; }
  figure { margin: 0 0 10pt; break-inside: avoid; }
  .ranked { display: grid; grid-template-columns: fit-content(40%) 1fr auto; gap: 3pt 8pt; align-items: center; }
  .ranked { overflow-wrap: anywhere; }
  .ranked i { height: 8pt; }
  .columns { display: flex; gap: 2pt; height: 32mm; margin-bottom: 16pt; }
  .columns { border-top: 0.5pt dashed ${LIGHT.fieldLine}; border-bottom: 0.5pt solid ${LIGHT.fieldLine}; }
  .columns div { flex: 1; position: relative; display: flex; align-items: flex-end; justify-content: center; }
  .columns i { width: 100%; max-width: 18mm; }
  .stacked div { flex-direction: column-reverse; align-items: center; justify-content: flex-start; }
  .columns small { position: absolute; top: 100%; padding-top: 2pt; white-space: nowrap; }
  .crowded small { left: 0; }
  figcaption { display: flex; gap: 10pt; font-size: 8pt; color: ${LIGHT.muted}; }
  figcaption > :first-child { flex: 1; }
  figcaption i { display: inline-block; width: 6pt; height: 6pt; }
  .signatures { display: flex; gap: 24pt; padding-top: 18mm; break-inside: avoid; }
  .signatures p { flex: 1; border-top: 0.5pt solid ${LIGHT.text}; padding-top: 2pt; color: ${LIGHT.muted}; }
`;
