import { useState } from 'react';
import { dotted } from '../../../domain/words';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { useField } from '../../components/form/scope';
import { Row, Stack } from '../../components/Layout';
import { Summary } from '../../components/list/RecordCard';
import { RecordPicker } from '../../components/list/RecordPicker';
import { Text } from '../../components/Text';

const READY_TO_SHIP = { status: 'posted', unplanned: true };

export const noteSummary = (note) => ({
  title: note.customerName,
  subtitle: dotted(note.number, note.destination),
});

/** A shipment's `deliveryNoteIds`. `notes` is kept beside them, as the server would give it, to show who each is for. */
export function NotesField() {
  const ids = useField('deliveryNoteIds');
  const { value: notes, onChange } = useField('notes');
  const [picking, setPicking] = useState(false);

  function setNotes(chosen) {
    onChange(chosen);
    ids.onChange(chosen.map(({ id }) => id));
  }
  function add({ id, number, customerName, destination }) {
    if (!ids.value.includes(id)) setNotes([...notes, { id, number, customerName, destination }]);
  }

  return (
    <Card title="Delivery notes" aside={<Text tone="muted">{notes.length || ''}</Text>}>
      <Text size={14} tone={ids.error ? 'danger' : 'muted'}>
        {ids.error ?? 'Choose from the posted notes that are in no other shipment.'}
      </Text>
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
