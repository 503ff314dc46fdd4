import { StyleSheet } from 'react-native';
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
  const aside = Boolean(status || figure || note) && (
    <Stack style={styles.aside}>
      {status ? <StatusPill status={status} /> : null}
      {figure ? (
        <Text bold figure tone={figureTone}>
          {figure}
        </Text>
      ) : null}
      <Minor figure>{note}</Minor>
    </Stack>
  );
  const isAsideTall = note || (status && figure);
  return isAsideTall ? (
    <Row align="flex-start" gap="m">
      <Stack grow>
        <Text bold>{title}</Text>
        <Minor>{subtitle}</Minor>
      </Stack>
      {aside}
    </Row>
  ) : (
    <Stack>
      <Row align="flex-start" gap="m">
        <Text bold grow>
          {title}
        </Text>
        {aside}
      </Row>
      <Minor>{subtitle}</Minor>
    </Stack>
  );
}

export const RecordCard = ({ facts, onPress, children, ...summary }) => (
  <Card onPress={onPress} style={styles.card}>
    <Summary {...summary} />
    {facts?.some((fact) => fact?.[1]) && <Facts facts={facts} />}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACE.s },
  aside: { alignItems: 'flex-end', maxWidth: '55%' },
});
