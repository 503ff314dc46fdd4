import { useMemo } from 'react';
import { todayIn } from '../../domain/dates';
import { formatsFor } from '../../domain/format';
import { can } from '../../domain/roles';
import { useSession } from '../stores/session';

export const USES_DECIMAL_COMMA = (1.5).toLocaleString().includes(',');

export const useCompany = () => useSession((session) => session.company);

export const useToday = () => todayIn(useCompany().timeZone);

export function useFormat() {
  const company = useCompany();
  return useMemo(() => formatsFor(company, USES_DECIMAL_COMMA), [company]);
}

export const useRole = () => useSession((session) => session.role);

/** Gives `can(permission)` for the person signed in. */
export function useCan() {
  const role = useRole();
  return (permission) => can(role, permission);
}
