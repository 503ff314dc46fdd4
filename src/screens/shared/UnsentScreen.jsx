import { useState } from 'react';
import { ENTITIES } from '../../../domain/references';
import { capitalized } from '../../../domain/words';
import { discardChanges } from '../../api/drafts';
import { sendAgain, sendOutbox } from '../../api/sync';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { PagedList } from '../../components/list/PagedList';
import { RecordCard } from '../../components/list/RecordCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCan, useFormat } from '../../hooks/useCompany';
import { unsentStatus } from '../../hooks/useDrafts';
import { useUnsentWork } from '../../hooks/useUnsentWork';
import { isConflict } from './ConflictSheet';
import { refusalText } from './UnsentNotice';

const ALL_SENT = {
  icon: 'cloud-check-outline',
  tone: 'success',
  title: 'Everything has been sent',
  text: 'What you save with no signal waits here.',
};

const aboutDraft = ({ entity, method }) =>
  capitalized(`${method === 'delete' ? 'deleted ' : ''}${ENTITIES[entity].noun}`);

function UnsentCard({ item, navigation, onDiscard }) {
  const can = useCan();
  const format = useFormat();
  const { refusal, entity } = item;
  const isDraft = item.kind === 'draft';
  const screen = isDraft
    ? can(`read:${entity}`) &&
      (refusal || item.method !== 'delete') && [`${entity}/view`, { id: item.body.id }]
    : item.screen;
  return (
    <RecordCard
      title={item.label}
      subtitle={isDraft ? aboutDraft(item) : item.about}
      facts={[['Saved', format.dateTime(item.queuedAt)]]}
      status={unsentStatus(item)}
      onPress={screen && !refusal ? () => navigation.push(...screen) : undefined}
    >
      {refusal && (
        <>
          <Notice tone="danger">{isDraft ? refusalText(refusal) : refusal.message}</Notice>
          <Row wrap>
            <Button grow tone="danger" label="Discard" onPress={() => onDiscard(item)} />
            {!(isDraft && isConflict(refusal)) && (
              <Button grow label="Try again" onPress={() => sendAgain([item])} />
            )}
            {screen && <Button grow label="Open" onPress={() => navigation.push(...screen)} />}
          </Row>
        </>
      )}
    </RecordCard>
  );
}

/** All that the server does not have yet, of every kind, with what it refused first. */
export function UnsentScreen({ navigation }) {
  const { items, waiting } = useUnsentWork();
  const [discarding, setDiscarding] = useState(null);
  const refusedFirst = [...items.filter((item) => item.refusal), ...items.filter((item) => !item.refusal)];
  return (
    <Screen title="Unsent work" scroll={false}>
      <PagedList
        pages={{ items: refusedFirst, refetch: sendOutbox }}
        keyOf={(item) => item.key}
        header={
          waiting > 0 && (
            <Text size={14} tone="muted">
              Unsent work is safe on this phone. It is sent by itself while the app is open and has signal.
            </Text>
          )
        }
        renderItem={(item) => <UnsentCard item={item} navigation={navigation} onDiscard={setDiscarding} />}
        empty={ALL_SENT}
      />
      {discarding && (
        <ConfirmSheet
          title="Discard this?"
          text={`What you entered for “${discarding.label}” will be gone from this phone.`}
          label="Discard"
          tone="danger"
          onConfirm={() => discardChanges(discarding)}
          onClose={() => setDiscarding(null)}
        />
      )}
    </Screen>
  );
}
