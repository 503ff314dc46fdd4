import { useMutation } from '@tanstack/react-query';
import { isEditable } from '../../../domain/documents/lifecycle';
import { ENTITIES } from '../../../domain/references';
import { spelled } from '../../../domain/words';
import { Button } from '../../components/Button';
import { DocumentBody } from '../../components/document/DocumentBody';
import { Row } from '../../components/Layout';
import { RecordCard } from '../../components/list/RecordCard';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Waiting } from '../../components/States';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';

const CONFLICTS = ['stale_version', 'id_taken', 'not_a_draft', 'not_found'];

/** The refusal means that someone else got to the record first. */
export const isConflict = (refusal) => CONFLICTS.includes(refusal?.code);

function explanation(noun, theirs, isOpen) {
  if (!theirs) return `This ${noun} has been deleted.`;
  if (!isOpen) return `This ${noun} is now ${spelled(theirs.status)}, so it cannot take your changes.`;
  return `This ${noun} was changed while you were working on it. Here is their version.`;
}

/**
 * Shows a record as the server now has it, and asks whose work stands. `onMine` and `onTheirs` are given that record;
 * `onNew`, where there is one, keeps this person's work as a record of its own.
 */
export function ConflictSheet({
  description,
  id,
  mineLabel = 'Keep mine',
  onMine,
  onTheirs,
  onNew,
  onClose,
}) {
  const { noun, isDocument } = ENTITIES[description.entity];
  const format = useFormat();
  const read = useRead(`/${description.entity}/${id}`);
  const theirs = read.data;
  const isKnown = read.isSettled && Boolean(theirs || read.error?.status === 404);
  const isOpen = theirs && (!isDocument || isEditable(description, theirs));
  const { mutate, error, isPending } = useMutation({ mutationFn: async (choice) => choice(theirs) });
  const button = (label, choice, kind) => (
    <Button grow label={label} kind={kind} disabled={isPending} onPress={() => mutate(choice)} />
  );

  const footer = (
    <>
      {error && <Notice tone="danger">{error.message}</Notice>}
      <Row wrap>
        {isOpen && button('Use theirs', onTheirs)}
        {onNew && (isDocument || !isOpen) && button(isOpen ? 'Keep both' : 'Save mine as new', onNew)}
      </Row>
      {isOpen ? button(mineLabel, onMine, 'main') : button('Discard mine', onTheirs, 'main')}
    </>
  );
  return (
    <Sheet title="Someone else changed this" onClose={onClose} footer={isKnown && footer}>
      {isKnown ? <Text tone="muted">{explanation(noun, theirs, isOpen)}</Text> : <Waiting read={read} />}
      {isKnown && theirs && isDocument && <DocumentBody type={description} document={theirs} />}
      {isKnown && theirs && !isDocument && description.cardOf && (
        <RecordCard {...description.cardOf(theirs, format)} />
      )}
    </Sheet>
  );
}
