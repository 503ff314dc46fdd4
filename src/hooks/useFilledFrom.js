import { useEffect } from 'react';
import { useSetValues, useValue } from '../components/form/scope';
import { useRead } from './useRead';

/**
 * Fills a form with `valuesFrom(reply)` each time `field` points to another record, and leaves a saved draft, `record`,
 * as it was. Gives the read of `pathOf(id)`, with `isWaiting` until the form is filled.
 */
export function useFilledFrom(field, { pathOf, valuesFrom, record }) {
  const id = useValue(field);
  const isFilled = (useValue('filledFrom') ?? record?.[field]) === id;
  const read = useRead(id && pathOf(id));
  const setValues = useSetValues();
  useEffect(() => {
    if (!isFilled && read.data && read.isSettled) setValues({ filledFrom: id, ...valuesFrom(read.data) });
  });
  return { ...read, isWaiting: Boolean(id) && !(isFilled && read.data) };
}
