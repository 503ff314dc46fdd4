export const LIMITS = {
  requestBytes: 10 * 1024 * 1024,
  documentLines: 10_000,
  countLines: 100_000,
  importRows: 50_000,
  wholeDigits: 12,
  pageSize: 1000,
};
