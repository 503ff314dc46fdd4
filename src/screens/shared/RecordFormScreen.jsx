import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { ENTITIES } from '../../../domain/references';
import { capitalized } from '../../../domain/words';
import { startingVersion } from '../../api/draftDelivery';
import { newId } from '../../api/ids';
import { saveRecord } from '../../api/records';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useCompany';
import { useRecord } from '../../hooks/useDrafts';
import { useKeptInput } from '../../hooks/useKeptInput';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ConflictSheet, isConflict } from './ConflictSheet';

function RecordForm({ description, Layout, record, params, title }) {
  const { entity, schema, blank } = description;
  const today = useToday();
  const [initial] = useState(() => record ?? { ...blank?.(today), ...params, id: newId() });
  const form = useSchemaForm(schema, initial);
  const navigation = useNavigation();
  const [choices, setChoices] = useState(null);

  function startFrom(theirs) {
    form.setValue('version', theirs?.version ?? null);
    form.setValue('follows', null);
    setChoices(null);
  }
  const kept = useKeptInput(`${entity}/${JSON.stringify(params)}`, form, async (typed) => {
    const isOutdated = record && !record.follows && (await startingVersion(typed)) < record.version;
    if (isOutdated)
      setChoices({ onMine: startFrom, onTheirs: () => kept.discard().then(() => setChoices(null)) });
  });

  /** Gives a press handler that saves straight to the server, then calls `next` with the record as it is there. */
  const saveThen = (next) =>
    form.submit(async (input) => {
      const [id, version] = form.getValues(['id', 'version']);
      try {
        const saved = await saveRecord(entity, { ...input, id, version });
        form.setValue('version', saved.version);
        await kept.forget();
        if (navigation.isFocused()) await next(saved);
      } catch (error) {
        if (!isConflict(error)) throw error;
        askWhoseStands(saveThen(next));
      }
    });

  function askWhoseStands(saveAgain) {
    function saveOver(theirs) {
      startFrom(theirs);
      saveAgain();
    }
    setChoices({ onMine: saveOver, onNew: saveOver, onTheirs: () => kept.forget().then(navigation.goBack) });
  }

  return (
    <FormProvider {...form}>
      <Layout
        description={description}
        record={record}
        title={title}
        form={form}
        kept={kept}
        saveThen={saveThen}
      />
      {choices && (
        <ConflictSheet
          {...choices}
          description={description}
          id={form.getValues('id')}
          onClose={() => setChoices(null)}
        />
      )}
    </FormProvider>
  );
}

/** Edits the record `id`, or makes a new one that starts from the route's params. `Layout` draws the form. */
export function RecordFormScreen({ description, Layout, route }) {
  const params = route.params ?? {};
  const { noun } = ENTITIES[description.entity];
  const title = description.formTitle?.(params) ?? (params.id ? capitalized(noun) : `New ${noun}`);
  const read = useRecord(description.entity, params.id);

  // The form starts from the server's version where there is signal, and is never reloaded under the person's hands.
  const [record, setRecord] = useState();
  if (!record && read.isSettled && read.data) setRecord(read.data);
  if (params.id && !record) return <Screen title={title} read={{ ...read, data: undefined }} />;
  return (
    <RecordForm description={description} Layout={Layout} record={record} params={params} title={title} />
  );
}
