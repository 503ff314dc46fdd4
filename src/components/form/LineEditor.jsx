import { memo, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { capitalized } from '../../../domain/words';
import { useFormat } from '../../hooks/useCompany';
import { themedStyles } from '../../theme/styles';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { Fault } from '../Fault';
import { Row, Stack } from '../Layout';
import { ListRow } from '../list/ListRow';
import { RecordPicker } from '../list/RecordPicker';
import { ShowMore, useShownCount } from '../list/ShowMore';
import { Text } from '../Text';
import { namesFor } from './ReferenceField';
import { FieldScope, firstMessage } from './scope';

const useSummary = (path, summaryOf) => summaryOf(useWatch({ name: path }) ?? {}, useFormat());

const ClosedLine = memo(function ClosedLine({ path, index, summaryOf, error, onOpen }) {
  return <ListRow {...useSummary(path, summaryOf)} error={error} onPress={() => onOpen(index)} />;
});

function OpenLine({ path, noun, summaryOf, onRemove, onClose, children }) {
  return (
    <Stack gap="m" style={useStyles().open}>
      <Row gap={null}>
        <Text bold grow>
          {useSummary(path, summaryOf).title ?? capitalized(`new ${noun}`)}
        </Text>
        {onRemove && (
          <IconButton icon="trash-can-outline" tone="danger" label={`Remove ${noun}`} onPress={onRemove} />
        )}
        <IconButton icon="chevron-up" tone="muted" label={`Fold ${noun}`} onPress={onClose} />
      </Row>
      <FieldScope value={`${path}.`}>{children}</FieldScope>
    </Stack>
  );
}

/** A new line for a product, in its base unit. */
export const productLine = (product) => ({
  productId: product.id,
  ...namesFor('productId', product),
  unitId: product.baseUnitId,
  unitCode: product.baseUnitCode,
  qty: '',
});

/**
 * A list of lines, of which one at a time is open with `children` as its fields, so a long document stays quick.
 * `summaryOf(line, format)` gives a closed line's ListRow. `add` is `{entity, filter, lineOf}` to start a line from
 * a search, or `{lineOf}` alone for a blank one; without it no line can be added.
 */
export function LineEditor({
  name = 'lines',
  title = 'Lines',
  noun = 'line',
  hint,
  summaryOf,
  add,
  removable = true,
  children,
}) {
  const { fields, append, remove } = useFieldArray({ name, keyName: 'rowKey' });
  const { errors, submitCount } = useFormState({ name });
  const lineErrors = errors[name];
  const [chosen, setChosen] = useState(fields.length === 1 ? 0 : null);
  const [picking, setPicking] = useState(false);
  const shown = useShownCount(fields.length);

  // Each refusal opens the first line at fault, once.
  const faulty = Array.isArray(lineErrors) ? lineErrors.findIndex(Boolean) : -1;
  const [pointedAt, setPointedAt] = useState(0);
  if (faulty >= 0 && pointedAt !== submitCount) {
    setPointedAt(submitCount);
    setChosen(faulty);
  }

  function addLine(record) {
    append(add.lineOf(record), { shouldFocus: false });
    setChosen(fields.length);
  }
  function removeLine() {
    remove(chosen);
    setChosen(null);
  }
  const listError = lineErrors?.root?.message ?? lineErrors?.message;

  return (
    <Card title={title} aside={<Text tone="muted">{fields.length || ''}</Text>}>
      {hint ? (
        <Text size={14} tone="muted">
          {hint}
        </Text>
      ) : null}
      {fields.length > 0 && (
        <Stack>
          {fields.map(({ rowKey }, index) => {
            const line = { path: `${name}.${index}`, summaryOf };
            const error = firstMessage(lineErrors?.[index]);
            if (index !== chosen) {
              const isShown = index < shown.count || error;
              return isShown ? (
                <ClosedLine key={rowKey} {...line} index={index} error={error} onOpen={setChosen} />
              ) : null;
            }
            return (
              <OpenLine
                key={rowKey}
                {...line}
                noun={noun}
                onRemove={removable && removeLine}
                onClose={() => setChosen(null)}
              >
                {children}
              </OpenLine>
            );
          })}
        </Stack>
      )}
      <ShowMore {...shown} />
      {listError ? <Fault>{listError}</Fault> : null}
      {add && (
        <Button
          icon="plus"
          label={`Add ${noun}`}
          onPress={() => (add.entity ? setPicking(true) : addLine())}
        />
      )}
      {picking && (
        <RecordPicker {...add} title={`Add ${noun}`} onPick={addLine} onClose={() => setPicking(false)} />
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  open: {
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.field,
    padding: SPACE.m,
    paddingTop: SPACE.xs,
    marginHorizontal: -SPACE.s,
    marginBottom: SPACE.xs,
  },
}));
