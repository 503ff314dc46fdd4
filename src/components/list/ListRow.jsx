import { useColors } from '../../theme/styles';
import { SPACE } from '../../theme/tokens';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Summary } from './RecordCard';

/** A ruled row inside a card or a sheet, with its `children` and its `error` under it. */
export function ListRow({ onPress, accessibilityLabel, error, children, ...summary }) {
  const row = { borderTopWidth: 1, borderColor: useColors().line, paddingVertical: SPACE.m, gap: SPACE.xs };
  return (
    <Tappable onPress={onPress} accessibilityLabel={accessibilityLabel} style={row}>
      <Summary {...summary} />
      {children}
      {error ? (
        <Text size={14} tone="danger">
          {error}
        </Text>
      ) : null}
    </Tappable>
  );
}
