import { FormProvider } from 'react-hook-form';
import { BLOCKERS } from '../../../../domain/counts/differences';
import { isCounted, sumOfRivals } from '../../../../domain/counts/line';
import { remarksSchema } from '../../../../domain/counts/stockCount';
import { dotted } from '../../../../domain/words';
import { resolveLine } from '../../../api/countCopy';
import { Button, OnlineButton } from '../../../components/Button';
import { Facts } from '../../../components/Facts';
import { NumberField, TextField } from '../../../components/form/Fields';
import { FormRefusal, SubmitButton } from '../../../components/form/FormParts';
import { Row, Stack } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useCompany, useFormat } from '../../../hooks/useCompany';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { Cautions } from './Cautions';
import { LineHistory } from './LineHistory';

function Rivals({ line: { rivals, productUnit }, resolving }) {
  const format = useFormat();
  const offer = (verb, { countedQty: qty, entryId }, title, detail) => (
    <Row key={verb + entryId}>
      <Stack grow>
        <Text size={14} bold>
          {title}
        </Text>
        <Text size={12} tone="muted">
          {detail}
        </Text>
      </Stack>
      <OnlineButton
        label={`${verb} ${format.qty(qty, productUnit)}`}
        offlineLabel={format.qty(qty, productUnit)}
        onPress={resolving({ qty, entryId })}
      />
    </Row>
  );
  const detailOf = ({ countedAt, expectedQty }) =>
    dotted(format.dateTime(countedAt), expectedQty && `expected ${format.qty(expectedQty)}`);
  return (
    <Stack gap="s">
      {rivals.map((rival) => offer('Keep', rival, rival.countedByEmail, detailOf(rival)))}
      {offer('Sum', sumOfRivals(rivals), 'Add them up', 'They counted separate piles')}
    </Stack>
  );
}

const factsOf = (line, format) => [
  ['Shelf', line.shelfCode],
  ['Code', line.productCode],
  ...(line.rivals
    ? []
    : [
        ['Expected', line.expectedQty && format.qty(line.expectedQty, line.productUnit)],
        ['Counted', line.countedQty && format.qty(line.countedQty, line.productUnit)],
        ['Difference', line.difference && format.signedQty(line.difference, line.productUnit)],
        ['Value', line.value && format.signedMoney(line.value)],
      ]),
];

/** One line in full, with all that can be decided about it while its count is open. */
export function LineSheet({ count, line, onClear, onClose }) {
  const format = useFormat();
  const { currency } = useCompany();
  const form = useSchemaForm(remarksSchema, { note: line.note, unitCost: line.unitCost });
  const { dirtyFields } = form.formState;
  const isOpen = count.status === 'open';
  const blocker = isOpen && BLOCKERS[line.blocker ?? line.state];

  // Only what was edited goes along, so that a colleague's newer note is not overwritten.
  const resolving = (decision) =>
    form.submit(async (remarks) => {
      const edited = Object.entries(remarks).filter(([field]) => dirtyFields[field]);
      if (decision || edited.length)
        await resolveLine(count, line, { ...Object.fromEntries(edited), ...decision });
      onClose();
    });

  const footer = (
    <>
      <FormRefusal />
      <Row wrap>
        {line.state !== 'recount' && (
          <OnlineButton grow label="Recount" offlineLabel="Recount" onPress={resolving({ recount: true })} />
        )}
        <SubmitButton
          as={OnlineButton}
          grow
          label="Save"
          offlineLabel="Connect to save"
          onPress={resolving()}
        />
      </Row>
    </>
  );
  return (
    <FormProvider {...form}>
      <Sheet title={line.productName} onClose={onClose} footer={isOpen && footer}>
        {blocker ? <Notice tone="danger">{blocker}</Notice> : null}
        {isOpen && line.rivals && <Rivals line={line} resolving={resolving} />}
        <Cautions line={line} />
        <Facts facts={[...factsOf(line, format), ['Note', !isOpen && line.note]]} />
        {isOpen && (line.blocker === 'cost_needed' || Boolean(line.unitCost)) && (
          <NumberField name="unitCost" label="Unit cost" suffix={`${currency} / ${line.productUnit}`} />
        )}
        {isOpen && <TextField name="note" label="Note" />}
        <LineHistory count={count} line={line} />
        {onClear && isCounted(line) && (
          <Button
            kind="plain"
            tone="danger"
            label="Clear this line"
            onPress={() => onClear().then(onClose)}
          />
        )}
      </Sheet>
    </FormProvider>
  );
}
