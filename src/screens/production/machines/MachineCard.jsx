import { useIsFocused, useNavigation } from '@react-navigation/native';
import { timerText, timesText } from '../../../../domain/machines/wording';
import { capitalized, listed } from '../../../../domain/words';
import { serverNow } from '../../../api/serverClock';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { StatusPill } from '../../../components/StatusPill';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useCompany';
import { useRedrawEvery } from '../../../hooks/useRedrawEvery';
import { removeItems } from '../../../stores/outbox';
import { useColors } from '../../../theme/styles';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { KIND_TONES } from './stopSummary';

function Timer({ since, tone, clock }) {
  useRedrawEvery(useIsFocused() && 1000);
  return (
    <Text size={20} bold figure tone={tone} role="timer">
      {timerText(clock() - Date.parse(since))}
    </Text>
  );
}

/** What a machine is busy with or stopped by, and for how long. */
function Strip({ title, tone, span, clock = serverNow }) {
  const strip = { backgroundColor: useColors()[`${tone}Tint`], borderRadius: RADIUS.field, padding: SPACE.m };
  return (
    <Stack style={strip}>
      <Row>
        <Text bold grow tone={tone}>
          {title}
        </Text>
        <Timer since={span.start} tone={tone} clock={clock} />
      </Row>
      <Text size={14} tone={tone}>
        {capitalized(timesText(span, useFormat()))}
      </Text>
    </Stack>
  );
}

function RefusedTap({ tap, machine }) {
  const navigation = useNavigation();
  const { id, ...stop } = tap.stop;
  const review = () =>
    navigation.push('downtimes/form', { ...stop, machineName: machine.name, tap: tap.key });
  return (
    <Stack gap="s">
      <Notice tone="warning">
        {`“${stop.reason}”, ${timesText(stop, useFormat())}, was not saved. ${tap.refusal.message}.`}
      </Notice>
      <Row wrap>
        <Button grow kind="plain" tone="danger" label="Discard" onPress={() => removeItems([tap])} />
        {tap.isNew && <Button grow label="Review" onPress={review} />}
      </Row>
    </Stack>
  );
}

export function MachineCard({ machine, onOpen, button }) {
  const {
    name,
    status,
    archived,
    stops: [stop],
    runs,
    taps = [],
  } = machine;
  const isUnsent = taps.some(({ refusal }) => !refusal);
  return (
    <Card>
      <Tappable
        onPress={onOpen}
        style={{ justifyContent: 'center', paddingVertical: SPACE.s, marginVertical: -SPACE.s }}
      >
        <Row>
          <Text size={18} bold grow>
            {name}
          </Text>
          <StatusPill status={archived ? 'archived' : status} />
          {onOpen && <Icon name="chevron-right" />}
        </Row>
      </Tappable>
      {stop && (
        <Strip
          title={stop.reason}
          tone={KIND_TONES[stop.kind]}
          span={stop}
          clock={isUnsent ? Date.now : serverNow}
        />
      )}
      {!stop && runs.map((run) => <Strip key={run.id} title={run.number} tone="success" span={run} />)}
      {stop && runs.length > 0 && (
        <Text size={14} tone="muted">
          Holds up {listed(runs.map(({ number }) => number))}
        </Text>
      )}
      {isUnsent && (
        <Row>
          <Icon name="cloud-upload-outline" tone="warning" size={16} />
          <Text size={14} tone="warning" grow>
            Saved on this phone, to be sent
          </Text>
        </Row>
      )}
      {taps.map((tap) => tap.refusal && <RefusedTap key={tap.key} tap={tap} machine={machine} />)}
      {button && <Button kind={stop ? 'main' : 'tinted'} {...button} />}
    </Card>
  );
}
