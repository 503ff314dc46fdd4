import { useNavigation } from '@react-navigation/native';
import { useCan } from './useCompany';

/** Gives `opener(entity, id)`: a press handler that opens the record, or undefined if the role may not see it. */
export function useOpener() {
  const navigation = useNavigation();
  const can = useCan();
  return (entity, id) =>
    id && can(`read:${entity}`) ? () => navigation.push(`${entity}/view`, { id }) : undefined;
}
