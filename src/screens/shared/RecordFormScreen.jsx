import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { ENTITIES } from '../../../domain/references';
import { capitalized } from '../../../domain/words';
import { newId } from '../../api/ids';
import { saveRecord } from '../../api/records';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useCompany';
import { useKeptInput } from '../../hooks/useKeptInput';
import { useRead } from '../../hooks/useRead';
import { useSchemaForm } from '../../hooks/useSchemaForm';

function RecordForm({ description, Layout, record, params, title }) {
  const { entity, schema, blank } = description;
  const today = useToday();
  const [initial] = useState(() => record ?? { ...blank?.(today), ...params, id: newId() });
  const form = useSchemaForm(schema, initial);
  const kept = useKeptInput(`${entity}/${JSON.stringify(params)}`, form);

  /** Gives a press handler that saves, then calls `next` with the record as the server has it. */
  const saveThen = (next) =>
    form.submit(async (input) => {
      const [id, version] = form.getValues(['id', 'version']);
      const saved = await saveRecord(entity, { ...input, id, version });
      form.setValue('version', saved.version);
      await kept.forget();
      await next(saved);
    });

  return (
    <FormProvider {...form}>
      <Layout {...{ description, record, title, form, kept, saveThen }} />
    </FormProvider>
  );
}

/** Edits the record `id`, or makes a new one that starts from the route's params. `Layout` draws the form. */
export function RecordFormScreen({ description, Layout, route }) {
  const params = route.params ?? {};
  const { noun } = ENTITIES[description.entity];
  const title = description.formTitle?.(params) ?? (params.id ? capitalized(noun) : `New ${noun}`);
  const read = useRead(params.id && `/${description.entity}/${params.id}`);

  // The form starts from the server's version where there is signal, and is never reloaded under the person's hands.
  const [record, setRecord] = useState();
  if (!record && read.isSettled && read.data) setRecord(read.data);
  if (params.id && !record) return <Screen title={title} read={{ ...read, data: undefined }} />;
  return <RecordForm {...{ description, Layout, record, params, title }} />;
}
