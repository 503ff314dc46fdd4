import { useState } from 'react';
import { useOnline } from '../stores/connection';
import { useDebounced } from './useDebounced';

/** Gives the `q` to ask for, and the props of the SearchBox that it is typed into. Only the server needs a pause. */
export function useSearch() {
  const [value, onChange] = useState('');
  const paused = useDebounced(value);
  return [(useOnline() ? paused : value).trim() || undefined, { value, onChange }];
}
