import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { stockCount } from '../../../../domain/counts/stockCount';
import { ENTITIES, REFERENCES } from '../../../../domain/references';
import { openCount } from '../../../api/countCopy';
import { newId } from '../../../api/ids';
import { Button, OnlineButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceBox } from '../../../components/form/Box';
import { Labelled, SwitchField } from '../../../components/form/Fields';
import { FormRefusal, SubmitButton } from '../../../components/form/FormParts';
import { WarehouseField } from '../../../components/form/ReferenceField';
import { useField } from '../../../components/form/scope';
import { Row, Stack } from '../../../components/Layout';
import { RecordPicker } from '../../../components/list/RecordPicker';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

/** Any number of records, where none means all of them. */
function SeveralField({ name, label, filter }) {
  const { entity } = REFERENCES.get(name);
  const { noun, labels } = ENTITIES[entity];
  const { value: ids, onChange, error } = useField(name);
  const [names, setNames] = useState({});
  const [isPicking, setPicking] = useState(false);

  function add(record) {
    setNames({ ...names, [record.id]: record[labels[0]] });
    onChange([...new Set([...ids, record.id])]);
  }
  return (
    <Labelled label={label} error={error}>
      <Stack gap="s">
        <ChoiceBox
          icon="magnify"
          placeholder={ids.length ? `Add another ${noun}` : `All ${entity}`}
          accessibilityLabel={label}
          onPress={() => setPicking(true)}
        />
        {ids.length > 0 && (
          <Row wrap>
            {ids.map((id) => (
              <Button
                key={id}
                icon="close"
                label={names[id]}
                accessibilityLabel={`Remove ${names[id]}`}
                style={{ maxWidth: '100%' }}
                onPress={() => onChange(ids.filter((other) => other !== id))}
              />
            ))}
          </Row>
        )}
      </Stack>
      {isPicking && (
        <RecordPicker
          entity={entity}
          filter={filter}
          title={label}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Labelled>
  );
}

export function CountFormScreen({ navigation }) {
  const [id] = useState(newId);
  const form = useSchemaForm(stockCount.schema, { shelfIds: [], categoryIds: [] });
  const { setValue, watch } = form;
  const warehouseId = watch('warehouseId');
  useEffect(() => setValue('shelfIds', []), [warehouseId, setValue]);

  const start = form.submit(async (input) => {
    await openCount({ ...input, id });
    navigation.replace('stock-counts/view', { id });
  });
  const footer = (
    <>
      <FormRefusal />
      <SubmitButton
        as={OnlineButton}
        label="Start counting"
        offlineLabel="Connect to start"
        onPress={start}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title="New stock count" footer={footer}>
        <Card title="What to count">
          <WarehouseField />
          {warehouseId ? <SeveralField name="shelfIds" label="Shelves" filter={{ warehouseId }} /> : null}
          <SeveralField name="categoryIds" label="Categories" />
          <SwitchField
            name="blind"
            label="Blind count"
            hint="Warehouse staff see no expected figures, and an admin finalizes."
          />
        </Card>
        <Notice>Trading can go on. Each line is compared with the books at the moment it is counted.</Notice>
      </Screen>
    </FormProvider>
  );
}
