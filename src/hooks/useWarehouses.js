import { LIMITS } from '../../domain/limits';
import { usePages } from './useRead';

/** The read of all warehouses, with `options` for a Select. */
export function useWarehouses() {
  const pages = usePages('/warehouses', { limit: LIMITS.pageSize });
  return { ...pages, options: (pages.items ?? []).map(({ id, name }) => ({ value: id, label: name })) };
}
