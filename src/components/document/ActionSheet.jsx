import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ENTITIES } from '../../../domain/references';
import { capitalized } from '../../../domain/words';
import { previewAction, takeAction } from '../../api/records';
import { useFormat, useToday } from '../../hooks/useCompany';
import { useDebounced } from '../../hooks/useDebounced';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { OnlineButton } from '../Button';
import { flashDone } from '../Flashes';
import { FormRefusal, SubmitButton } from '../form/FormParts';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Loading } from '../States';
import { Text } from '../Text';
import { Effects } from './Effects';

const NO_INPUT = z.object({});

const USUAL = {
  post: { done: 'posted' },
  cancel: { done: 'cancelled', tone: 'danger', minor: true },
  reverse: {
    done: 'posted as the reversal',
    tone: 'danger',
    minor: true,
    explain: ({ number }) =>
      `This posts the exact opposite of ${number}, dated today. Both stay in the books.`,
  },
};

/** How an action looks: what is usual for its name, under what the document's description says. */
export const actionLook = (type, action) => ({
  label: action === 'cancel' ? `Cancel ${ENTITIES[type.entity].noun.split(' ').pop()}` : capitalized(action),
  ...USUAL[action],
  ...type.actions?.[action],
});

function Preview({ type, document, action, schema, onRefused }) {
  const input = useDebounced(JSON.stringify(schema.safeParse(useWatch()).data));
  const { data, error, isLoading } = useQuery({
    queryKey: ['preview', document.id, document.version, action, input],
    queryFn: () => previewAction(type.entity, document, action, JSON.parse(input)),
    enabled: Boolean(input),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const report = useEffectEvent((refusal) => onRefused?.(refusal));
  useEffect(() => {
    if (error?.status) report(error);
  }, [error]);

  const saidByButton = useFormState().errors.root?.refusal?.message;
  if (error) return error.message !== saidByButton && <Notice tone="danger">{error.message}</Notice>;
  return isLoading ? <Loading /> : data && input ? <Effects effects={data} /> : null;
}

/**
 * Says what an action will do, shows the moves and the entry that it would post, and takes it once confirmed.
 * A refusal shows in the sheet, or goes to `onRefused` where the screen underneath can point at the cause.
 */
export function ActionSheet({ type, document, action, onClose, onDone, onRefused }) {
  const { label, done, tone, explain, Fields, initial } = actionLook(type, action);
  const schema = type.transitions[action].input ?? NO_INPUT;
  const today = useToday();
  const format = useFormat();
  const form = useSchemaForm(schema, initial?.(document, today) ?? {});

  const confirm = form.submit(async (input) => {
    const result = await takeAction(type.entity, document, action, input).catch((error) => {
      if (error.status) onRefused?.(error);
      throw error;
    });
    flashDone(`${result.number} ${done}`);
    onClose();
    onDone?.(result);
  });
  const footer = (
    <>
      <FormRefusal />
      <SubmitButton as={OnlineButton} label={label} tone={tone} onPress={confirm} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Sheet
        title={`${capitalized(action)} ${document.number ?? `this ${ENTITIES[type.entity].noun}`}?`}
        onClose={onClose}
        footer={footer}
      >
        <Text tone="muted">{explain(document, format)}</Text>
        {Fields && <Fields document={document} />}
        <Preview type={type} document={document} action={action} schema={schema} onRefused={onRefused} />
      </Sheet>
    </FormProvider>
  );
}
