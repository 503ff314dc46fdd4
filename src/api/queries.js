import { QueryClient } from '@tanstack/react-query';

// Whether the server answers is ours to judge, so the library never holds a request back.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

/** One posting changes stock, journal, orders and Home alike, so after a write everything on screen is read again. */
export function refreshReads() {
  queryClient.invalidateQueries({ queryKey: ['read'] });
}
