import { useState } from 'react';
import { useDebounced } from './useDebounced';

/** Gives the `q` to ask for, and the props of the SearchBox that it is typed into. */
export function useSearch() {
  const [value, onChange] = useState('');
  return [useDebounced(value.trim()) || undefined, { value, onChange }];
}
