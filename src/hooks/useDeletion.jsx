import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ENTITIES } from '../../domain/references';
import { deleteRecord } from '../api/records';
import { flashDone } from '../components/Flashes';
import { ConfirmSheet } from '../components/Sheet';

/** Gives the header action that deletes a record, and the sheet that asks first. */
export function useDeletion(entity, record, onDeleted) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);

  async function remove() {
    await deleteRecord(entity, record);
    await onDeleted?.();
    flashDone('Deleted');
    navigation.goBack();
  }
  const sheet = asking && (
    <ConfirmSheet
      title={`Delete this ${ENTITIES[entity].noun}?`}
      text="This cannot be undone."
      label="Delete"
      tone="danger"
      onConfirm={remove}
      onClose={() => setAsking(false)}
    />
  );
  return {
    action: { icon: 'trash-can-outline', label: 'Delete', tone: 'danger', onPress: () => setAsking(true) },
    sheet,
  };
}
