import { useColors } from '../theme/styles';
import { RADIUS, SPACE, TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** An icon and a title that lead somewhere. `trailing` names an icon for the far end. */
export function MenuRow({ title, icon, trailing, selected, bold, ...props }) {
  const tint = useColors().actionTint;
  return (
    <Tappable
      accessibilityLabel={title}
      {...props}
      style={[{ borderRadius: RADIUS.field }, selected && { backgroundColor: tint }]}
    >
      <Row gap="m" style={{ minHeight: TARGET + SPACE.xs, paddingHorizontal: SPACE.s }}>
        <Icon name={icon} size={22} tone="accent" />
        <Text grow bold={bold || selected} tone={selected ? 'action' : 'text'}>
          {title}
        </Text>
        {trailing ? <Icon name={trailing} /> : null}
      </Row>
    </Tappable>
  );
}
