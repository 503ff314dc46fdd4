import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { useOnline } from '../stores/connection';
import { useColors } from '../theme/styles';
import { SPACE } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Says that the server is out of reach, and how old the data on screen is. */
export function ConnectionBar({ staleSince }) {
  const bar = {
    backgroundColor: useColors().warningTint,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  };
  const online = useOnline();
  if (online && !staleSince) return null;
  return (
    <Row style={bar} accessibilityLiveRegion="polite">
      <Icon name="cloud-off-outline" tone="warning" size={16} />
      <Text size={12} tone="warning" grow>
        {online ? 'Not up to date' : 'Offline'}
        {staleSince ? ` · saved ${formatDistanceToNow(staleSince, { addSuffix: true })}` : ''}
      </Text>
    </Row>
  );
}
