import { SPACE } from '../../theme/tokens';
import { Card } from '../Card';
import { Facts } from '../Facts';
import { Row, Stack } from '../Layout';
import { StatusPill } from '../StatusPill';
import { Text } from '../Text';

const Minor = ({ children, ...props }) =>
  children ? (
    <Text size={14} tone="muted" {...props}>
      {children}
    </Text>
  ) : null;

/** A title over a subtitle on the left; a status, or a figure over a note, on the right. */
export function Summary({ title, subtitle, status, figure, figureTone, note }) {
  const hasSecondRow = Boolean(note || (status && figure));
  return (
    <Stack>
      <Row align="flex-start" gap="m">
        <Stack grow>
          <Text bold>{title}</Text>
          {hasSecondRow && <Minor>{subtitle}</Minor>}
        </Stack>
        <Stack style={{ alignItems: 'flex-end', maxWidth: '55%' }}>
          {status ? <StatusPill status={status} /> : null}
          {figure ? (
            <Text bold figure tone={figureTone}>
              {figure}
            </Text>
          ) : null}
          <Minor figure>{note}</Minor>
        </Stack>
      </Row>
      {!hasSecondRow && <Minor>{subtitle}</Minor>}
    </Stack>
  );
}

export const RecordCard = ({ facts, onPress, children, ...summary }) => (
  <Card onPress={onPress} style={{ gap: SPACE.s }}>
    <Summary {...summary} />
    {facts?.some((fact) => fact?.[1]) && <Facts facts={facts} />}
    {children}
  </Card>
);
