// Fields are named from where they stand, so `qty` inside the third line is `lines.2.qty`.
import { createContext, use } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

export const FieldScope = createContext('');

export const usePath = (name) => use(FieldScope) + name;

export function useField(name) {
  const { field, fieldState } = useController({ name: usePath(name) });
  return { ...field, error: fieldState.error?.message };
}

/** The current value of a field beside this one. */
export const useValue = (name) => useWatch({ name: usePath(name) });

/** The current value of a field at the top of the form, from anywhere in it. */
export const useFormValue = (name) => useWatch({ name });

/** Gives a function that sets several fields beside this one. */
export function useSetValues() {
  const prefix = use(FieldScope);
  const { setValue } = useFormContext();
  return (values) => Object.entries(values).forEach(([name, value]) => setValue(prefix + name, value));
}

/** The first message in a tree of field errors. */
export function firstMessage(errors) {
  if (!errors || typeof errors.message === 'string') return errors?.message;
  return Object.values(errors).map(firstMessage).find(Boolean);
}
