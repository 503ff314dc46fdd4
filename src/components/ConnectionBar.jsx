import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { dotted } from '../../domain/words';
import { useAge } from '../hooks/useAge';
import { useHasLasted } from '../hooks/useHasLasted';
import { useUnsentWork } from '../hooks/useUnsentWork';
import { useOnline } from '../stores/connection';
import { useColors } from '../theme/styles';
import { SPACE } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

// With good signal a write is gone at once, and a bar that came and went would move the page under the thumb.
const UNSENT_AFTER_MS = 5000;

/** Says that the server is out of reach and how old the data on screen is, and leads to any unsent work. */
export function ConnectionBar({ staleSince }) {
  const colors = useColors();
  const navigation = useNavigation();
  const route = useRoute();
  const online = useOnline();
  const age = useAge(staleSince);
  const { waiting, refused } = useUnsentWork({ isInSight: useIsFocused() });
  const isHeldUp = useHasLasted(waiting > 0, UNSENT_AFTER_MS);
  if (online && !age && !refused && !isHeldUp) return null;

  const tone = refused ? 'danger' : 'warning';
  const bar = {
    backgroundColor: colors[`${tone}Tint`],
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  };
  const state = dotted(online ? age && 'Not up to date' : 'Offline', age && `saved ${age}`);
  const work = dotted(refused && `${refused} refused`, waiting && `${waiting} unsent`);
  const leadsOn = Boolean(work) && route.name !== 'unsent';
  return (
    <Tappable style={bar} onPress={leadsOn ? () => navigation.push('unsent') : undefined}>
      <Row accessibilityLiveRegion="polite">
        <Icon name={state ? 'cloud-off-outline' : 'cloud-upload-outline'} tone={tone} size={16} />
        <Text size={12} tone={tone} grow>
          {state || (refused ? 'Needs your attention' : 'Sending')}
        </Text>
        <Text size={12} tone={tone} bold>
          {work}
        </Text>
        {leadsOn && <Icon name="chevron-right" tone={tone} size={16} />}
      </Row>
    </Tappable>
  );
}
