import { themedStyles } from '../theme/styles';
import { RADIUS, SPACE } from '../theme/tokens';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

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
