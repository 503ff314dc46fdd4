import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { View } from 'react-native';
import { useColors } from '../theme/styles';
import { RADIUS } from '../theme/tokens';

/** A picture beside words, which screen readers pass over. */
export const Icon = memo(({ name, size = 20, tone = 'muted', style }) => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[tone]} style={style} />
));

/** An icon in a circle of its own tint. */
export function IconCircle({ name, size = 44, tone = 'action' }) {
  const circle = {
    width: size,
    height: size,
    borderRadius: RADIUS.round,
    backgroundColor: useColors()[`${tone}Tint`],
  };
  return (
    <View style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={Math.round(size * 0.55)} tone={tone === 'action' ? 'accent' : tone} />
    </View>
  );
}
