import { Pressable, View } from 'react-native';
import { themedStyles } from '../theme/styles';
import { RADIUS, SPACE, TARGET } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';

/** A view that can be tapped if it is given `onPress`, and shows that it was. */
export function Tappable({ onPress, style, ...props }) {
  if (!onPress) return <View {...props} style={style} />;
  const look = ({ pressed }) => [{ minHeight: TARGET }, style, pressed && { opacity: 0.6 }];
  return <Pressable accessibilityRole="button" {...props} onPress={() => onPress()} style={look} />;
}

/** `aside` stands to the right of the title. */
export function Card({ title, aside, children, style, ...props }) {
  return (
    <Tappable {...props} style={[useStyles().card, style]}>
      {title ? (
        <Row>
          <Text size={18} bold grow accessibilityRole="header">
            {title}
          </Text>
          {aside}
        </Row>
      ) : null}
      {children}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    padding: SPACE.l,
    gap: SPACE.m,
    boxShadow: colors.cardShadow,
  },
}));
