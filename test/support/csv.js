import Papa from 'papaparse';

/** The rows of a CSV file, each by its headings. */
export const rowsOfCsv = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
