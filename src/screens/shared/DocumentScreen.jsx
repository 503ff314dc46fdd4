import { useState } from 'react';
import { actionsFor, isEditable, stands } from '../../../domain/documents/lifecycle';
import { ENTITIES } from '../../../domain/references';
import { capitalized } from '../../../domain/words';
import { Button, OnlineButton } from '../../components/Button';
import { actionLook, ActionSheet } from '../../components/document/ActionSheet';
import { DocumentBody } from '../../components/document/DocumentBody';
import { flashError } from '../../components/Flashes';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useCan, useRole } from '../../hooks/useCompany';
import { useDeletion } from '../../hooks/useDeletion';
import { useRecord } from '../../hooks/useDrafts';
import { useOnline } from '../../stores/connection';
import { UnsentNotice } from './UnsentNotice';

/** Any document: what it says, what it has posted, and what can be done with it next. */
export function DocumentScreen({ description: type, navigation, route }) {
  const { entity } = type;
  const { id } = route.params;
  const can = useCan();
  const role = useRole();
  const online = useOnline();
  const read = useRecord(entity, id);
  const { data: document, unsent } = read;
  const deletion = useDeletion(entity, document);
  const [asked, setAsked] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const noun = capitalized(ENTITIES[entity].noun);
  if (!document) return <Screen title={noun} read={read} />;

  const mayEdit = isEditable(type, document) && can(`write:${entity}`);
  const edit = {
    icon: 'pencil-outline',
    label: 'Edit',
    onPress: () => navigation.push(`${entity}/form`, { id }),
  };

  const actions = actionsFor(type, document, role).map((action) => {
    const { label, tone, minor, Trigger } = actionLook(type, action);
    return {
      ...(Trigger ? { as: Trigger, document } : { as: OnlineButton }),
      label,
      tone,
      minor,
      disabled: Boolean(unsent),
      onPress: () => setAsked(action),
    };
  });
  const followUps = (stands(document) ? (type.followUps?.(document) ?? []) : [])
    .filter((next) => next && can(`write:${next.entity}`))
    .map(({ label, minor, ...next }) => ({
      label,
      minor,
      onPress: () => navigation.push(`${next.entity}/form`, next.params),
    }));
  // With no signal every action would say the same, so one stands for all.
  const buttons = [...followUps, ...(online ? actions : actions.slice(0, 1))];
  const rowOf = (some, firstKind) =>
    some.length > 0 && (
      <Row wrap>
        {some.map(({ as: Kind = Button, minor, ...button }, index) => (
          <Kind key={button.label} grow kind={index === 0 ? firstKind : undefined} {...button} />
        ))}
      </Row>
    );

  function pointAt(error) {
    setAsked(null);
    setRefusal({ error, version: document.version });
    flashError(error);
  }
  const showResult = (result) => result.id !== id && navigation.push(`${entity}/view`, { id: result.id });

  return (
    <Screen
      title={document.number ?? noun}
      subtitle={document.number && noun}
      actions={mayEdit ? [edit, deletion.action] : []}
      read={read}
      footer={rowOf(
        buttons.filter(({ minor }) => !minor),
        'main',
      )}
    >
      {unsent && <UnsentNotice type={type} item={unsent} />}
      <DocumentBody
        type={type}
        document={document}
        refusal={refusal?.version === document.version ? refusal?.error : null}
      />
      {rowOf(buttons.filter(({ minor }) => minor))}
      {asked && (
        <ActionSheet
          type={type}
          document={document}
          action={asked}
          onDone={showResult}
          onRefused={mayEdit && !actionLook(type, asked).Fields ? pointAt : undefined}
          onClose={() => setAsked(null)}
        />
      )}
      {deletion.sheet}
    </Screen>
  );
}
