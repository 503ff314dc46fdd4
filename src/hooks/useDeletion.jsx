import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ENTITIES } from '../../domain/references';
import { deleteRecord } from '../api/records';
import { flashDone } from '../components/Flashes';
import { ConfirmSheet } from '../components/Sheet';

const USUAL_WORDS = { label: 'Delete', done: 'Deleted', text: 'This cannot be undone.' };

/** Gives the header action that deletes a record, and the sheet that asks first. */
export function useDeletion(entity, record, onDeleted, { label, done, text } = USUAL_WORDS) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);

  async function remove() {
    await deleteRecord(entity, record);
    await onDeleted?.();
    flashDone(done);
    navigation.goBack();
  }
  const sheet = asking && (
    <ConfirmSheet
      title={`${label} this ${ENTITIES[entity].noun}?`}
      text={text}
      label={label}
      tone="danger"
      onConfirm={remove}
      onClose={() => setAsking(false)}
    />
  );
  return {
    action: { icon: 'trash-can-outline', label, tone: 'danger', onPress: () => setAsking(true) },
    sheet,
  };
}
