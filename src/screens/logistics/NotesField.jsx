import { useState } from 'react';
import { dotted } from '../../../domain/words';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fault } from '../../components/Fault';
import { useField } from '../../components/form/scope';
import { Row, Stack } from '../../components/Layout';
import { Summary } from '../../components/list/RecordCard';
import { RecordPicker } from '../../components/list/RecordPicker';
import { Waiting } from '../../components/States';
import { Text } from '../../components/Text';
import { useFilledFrom } from '../../hooks/useFilledFrom';

const READY_TO_SHIP = { status: 'posted', unplanned: true };

export const noteSummary = (note) => ({
  title: note.customerName,
  subtitle: dotted(note.number, note.destination),
});

const briefly = ({ id, number, customerName, destination }) => ({ id, number, customerName, destination });

/** A shipment's `deliveryNoteIds`. `notes` is kept beside them, as the server would give it, to show who each is for. */
export function NotesField() {
  const ids = useField('deliveryNoteIds');
  const { value: notes, onChange } = useField('notes');
  const [picking, setPicking] = useState(false);
  const start = useFilledFrom('fromNote', {
    pathOf: (id) => `/delivery-notes/${id}`,
    valuesFrom: (note) => ({ deliveryNoteIds: [note.id], notes: [briefly(note)] }),
  });

  function setNotes(chosen) {
    onChange(chosen);
    ids.onChange(chosen.map(({ id }) => id));
  }
  function add(note) {
    if (!ids.value.includes(note.id)) setNotes([...notes, briefly(note)]);
  }

  return (
    <Card title="Delivery notes" aside={<Text tone="muted">{notes.length || ''}</Text>}>
      {ids.error ? (
        <Fault>{ids.error}</Fault>
      ) : (
        <Text size={14} tone="muted">
          Choose from the posted notes that are in no other shipment.
        </Text>
      )}
      {start.isWaiting && <Waiting read={start} />}
      {notes.map((note) => (
        <Row key={note.id}>
          <Stack grow>
            <Summary {...noteSummary(note)} />
          </Stack>
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={`Remove ${note.number}`}
            onPress={() => setNotes(notes.filter(({ id }) => id !== note.id))}
          />
        </Row>
      ))}
      <Button icon="plus" label="Add delivery note" onPress={() => setPicking(true)} />
      {picking && (
        <RecordPicker
          entity="delivery-notes"
          title="Add delivery note"
          filter={READY_TO_SHIP}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
