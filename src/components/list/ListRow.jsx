import { useColors } from '../../theme/styles';
import { SPACE } from '../../theme/tokens';
import { Fault } from '../Fault';
import { Tappable } from '../Tappable';
import { Summary } from './RecordCard';

/** A ruled row inside a card or a sheet, with its `children` and its `error` under it. */
export function ListRow({ onPress, accessibilityLabel, error, children, ...summary }) {
  const row = { borderTopWidth: 1, borderColor: useColors().line, paddingVertical: SPACE.m, gap: SPACE.xs };
  return (
    <Tappable onPress={onPress} accessibilityLabel={accessibilityLabel} style={row}>
      <Summary {...summary} />
      {children}
      {error ? <Fault>{error}</Fault> : null}
    </Tappable>
  );
}
