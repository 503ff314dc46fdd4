import { useColors } from '../theme/styles';
import { RADIUS, SPACE } from '../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS = { danger: 'alert-circle-outline', warning: 'alert-outline', success: 'check-circle-outline' };

/** A tinted strip with a sentence, and perhaps one `action` as `{label, onPress}`. */
export function Notice({ tone = 'action', icon = ICONS[tone] ?? 'information-outline', action, children }) {
  const strip = {
    backgroundColor: useColors()[`${tone}Tint`],
    borderRadius: RADIUS.field,
    paddingHorizontal: SPACE.m,
  };
  return (
    <Row style={strip} accessibilityRole={tone === 'danger' ? 'alert' : undefined}>
      <Icon name={icon} tone={tone} />
      <Text size={14} tone={tone} grow style={{ paddingVertical: SPACE.m }}>
        {children}
      </Text>
      {action && <Button kind="plain" tone={tone} {...action} />}
    </Row>
  );
}
