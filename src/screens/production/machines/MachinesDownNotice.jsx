import { useNavigation } from '@react-navigation/native';
import { listed } from '../../../../domain/words';
import { Notice } from '../../../components/Notice';
import { useCan } from '../../../hooks/useCompany';
import { useMachines } from './useMachines';

function NamedMachines() {
  const navigation = useNavigation();
  const down = (useMachines().items ?? []).filter(({ status, archived }) => status === 'down' && !archived);
  if (!down.length) return null;
  return (
    <Notice
      tone="danger"
      icon="engine-off-outline"
      action={{
        label: 'View',
        accessibilityLabel: 'View machines',
        onPress: () => navigation.push('machines'),
      }}
    >
      {`${listed(
        down.map(({ name }) => name),
        2,
      )} ${down.length === 1 ? 'is' : 'are'} down`}
    </Notice>
  );
}

/** `count` is the server's. Whoever logs stops may know better, and needs the board on the phone in any case. */
export const MachinesDownNotice = ({ count }) =>
  (useCan()('write:downtimes') || count > 0) && <NamedMachines />;
