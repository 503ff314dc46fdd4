import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { sendAgain } from '../../api/sync';
import { Notice } from '../../components/Notice';
import { isConflict } from './ConflictSheet';
import { DraftConflictSheet } from './DraftConflictSheet';

export const refusalText = (refusal) =>
  isConflict(refusal) ? 'Someone else changed this meanwhile.' : refusal.message;

function Refused({ type, item }) {
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const action = isConflict(item.refusal)
    ? { label: 'Choose', onPress: () => setChoosing(true) }
    : { label: 'Try again', onPress: () => sendAgain([item]) };
  return (
    <>
      <Notice tone="danger" action={action}>
        {refusalText(item.refusal)}
      </Notice>
      {choosing && (
        <DraftConflictSheet
          type={type}
          item={item}
          onSettled={(id) => (id ? navigation.setParams({ id }) : navigation.goBack())}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

/** Says why a draft is only on this phone, and offers the way on. */
export const UnsentNotice = ({ type, item }) =>
  item.refusal ? (
    <Refused type={type} item={item} />
  ) : (
    <Notice tone="warning" icon="cloud-upload-outline">
      This draft is safe on this phone, and is sent by itself when there is signal.
    </Notice>
  );
