import { discardChanges, keepAsNew, overrule } from '../../api/drafts';
import { ConflictSheet } from './ConflictSheet';

/** Settles a refused outbox `item`. `onSettled` gets the id of the document to show next, if one is left. */
export function DraftConflictSheet({ type, item, onSettled, onClose }) {
  const { id } = item.body;
  const isDeletion = item.method === 'delete';
  return (
    <ConflictSheet
      id={id}
      onClose={onClose}
      description={type}
      mineLabel={isDeletion ? 'Delete anyway' : undefined}
      onMine={(theirs) => overrule(item, theirs).then(() => onSettled(isDeletion ? undefined : id))}
      onTheirs={(theirs) => discardChanges(item).then(() => onSettled(theirs?.id))}
      onNew={isDeletion ? undefined : () => keepAsNew(item).then(onSettled)}
    />
  );
}
