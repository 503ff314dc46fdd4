import { capitalized } from '../../../domain/words';
import { useFormat } from '../../hooks/useCompany';
import { useOpener } from '../../hooks/useOpener';
import { useRead } from '../../hooks/useRead';
import { Card } from '../Card';
import { Stack } from '../Layout';
import { ListRow } from '../list/ListRow';
import { RecordCard } from '../list/RecordCard';
import { ShowMore, useShownCount } from '../list/ShowMore';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { actionLook } from './ActionSheet';
import { Effects } from './Effects';

/** A reversed document keeps its status, but being reversed is what a reader needs to see first. */
export const shownStatus = ({ status, reversedById, reversalOfId, unsentStatus }) =>
  unsentStatus ?? (reversedById ? 'reversed' : reversalOfId ? 'reversal' : status);

// A link's row is taller, to be tapped, and would break the rhythm of the others.
const linksLast = (facts) => [...facts.filter((fact) => !fact?.[2]), ...facts.filter((fact) => fact?.[2])];

function Lines({ type, document, problems }) {
  const format = useFormat();
  const shown = useShownCount(document.lines.length);
  const errors = new Map(
    Object.entries(problems ?? {}).map(([path, message]) => [Number(path.split('.')[1]), message]),
  );
  return (
    <Card title="Lines" aside={<Text tone="muted">{document.lines.length}</Text>}>
      <Stack>
        {document.lines.map(
          (line, index) =>
            (index < shown.count || errors.has(index)) && (
              <ListRow key={index} {...type.lineSummary(line, format, document)} error={errors.get(index)} />
            ),
        )}
      </Stack>
      <ShowMore {...shown} />
    </Card>
  );
}

function History({ type, document: { createdByEmail, createdAt, history = [] } }) {
  const format = useFormat();
  const doneOf = (action) => (action === 'reverse' ? 'reversed' : actionLook(type, action).done);
  const steps = [
    ['made', createdByEmail, createdAt],
    ...history.map(({ action, doneByEmail, doneAt }) => [doneOf(action), doneByEmail, doneAt]),
  ];
  return (
    <Stack gap="xs">
      {steps.map(([done, email, at]) => (
        <Text key={done} size={12} tone="muted" center>
          {capitalized(done)} by {email}, {format.dateTime(at)}
        </Text>
      ))}
    </Stack>
  );
}

export function DocumentBody({ type, document, refusal }) {
  const { entity, Extras } = type;
  const format = useFormat();
  const opener = useOpener();
  const { data: effects } = useRead(document.postedAt && `/${entity}/${document.id}/effects`);
  const facts = [
    ...type.factsOf(document, format, opener),
    ['Reverses', document.reversalOfNumber, opener(entity, document.reversalOfId)],
    ['Reversed by', document.reversedByNumber, opener(entity, document.reversedById)],
  ];
  return (
    <>
      {refusal && <Notice tone="danger">{refusal.message}</Notice>}
      <RecordCard
        title={type.subjectOf(document)}
        subtitle={format.date(document.date)}
        status={shownStatus(document)}
        facts={linksLast(facts)}
      />
      {Extras && <Extras document={document} />}
      {type.lineSummary && document.lines && (
        <Lines type={type} document={document} problems={refusal?.fields} />
      )}
      {effects && <Effects effects={effects} Frame={Card} />}
      {document.createdAt && <History type={type} document={document} />}
    </>
  );
}
