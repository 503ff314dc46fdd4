import { StyleSheet } from 'react-native';
import { useTints } from '../theme/styles';
import { RADIUS, SPACE, TARGET } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** An icon and a title that lead somewhere. `trailing` names an icon for the far end. */
export function MenuRow({ title, icon, trailing, selected, bold, ...props }) {
  const tints = useTints();
  return (
    <Tappable accessibilityLabel={title} {...props} style={[styles.row, selected && tints.action]}>
      <Icon name={icon} size={22} tone="accent" />
      <Text grow bold={bold || selected} tone={selected ? 'action' : 'text'}>
        {title}
      </Text>
      {trailing ? <Icon name={trailing} /> : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TARGET + SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.field,
  },
});
