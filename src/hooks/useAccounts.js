import { useRead } from './useRead';

/** The company's accounts, each with the `value` and `label` of an option in a Select. */
export function useAccounts() {
  const { data } = useRead('/accounts');
  return (data?.items ?? []).map(({ key, code, name }) => ({ key, value: code, label: `${code} ${name}` }));
}
