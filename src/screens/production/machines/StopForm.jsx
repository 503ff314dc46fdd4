import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { extensionOf } from '../../../../domain/machines/log';
import { stopSchema } from '../../../../domain/machines/schemas';
import { saveRecord } from '../../../api/records';
import { OnlineButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { flashDone } from '../../../components/Flashes';
import { ChoiceBox } from '../../../components/form/Box';
import { Labelled, SegmentsField, TextField } from '../../../components/form/Fields';
import { FormRefusal, RestoredNotice, SubmitButton } from '../../../components/form/FormParts';
import { InstantField } from '../../../components/form/InstantField';
import { ReferenceField } from '../../../components/form/ReferenceField';
import { useField, useSetValues } from '../../../components/form/scope';
import { Screen } from '../../../components/Screen';
import { outboxItems, removeItems } from '../../../stores/outbox';
import { ReasonSheet } from './ReasonSheet';
import { KIND_OPTIONS } from './stopSummary';

function ReasonField() {
  const { value, onChange, error } = useField('reason');
  const setValues = useSetValues();
  const [open, setOpen] = useState(false);
  function pick({ name, kind }) {
    onChange(name);
    setValues({ kind });
  }
  return (
    <Labelled label="Reason" required error={error}>
      <ChoiceBox
        text={value}
        icon="chevron-down"
        error={error}
        accessibilityLabel="Reason"
        onPress={() => setOpen(true)}
      />
      {open && <ReasonSheet title="Reason" onPick={pick} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}

export const StopFields = () => (
  <Card>
    <ReferenceField name="machineId" label="Machine" required filter={{ archived: false }} />
    <ReasonField />
    <SegmentsField name="kind" label="Kind" options={KIND_OPTIONS} />
    <InstantField name="start" label="Start" required />
    <InstantField name="end" label="End" clearable hint="Leave it empty while the machine is still down" />
    <TextField name="note" label="Note" multiline />
  </Card>
);

/** After a new stop is refused for an overlap, offers to stretch the stop in the way over its time. */
function ExtendButton({ form, onDone }) {
  const other = useFormState().errors.root?.refusal?.details?.stop;
  const wanted = stopSchema.safeParse(useWatch()).data;
  const times = other && wanted && extensionOf(other, wanted, Date.now());
  const { mutate, isPending } = useMutation({
    mutationFn() {
      const note = [other.note, wanted.note].filter(Boolean).join('\n');
      return saveRecord('downtimes', { id: other.id, version: other.version, ...times, note });
    },
    onSuccess: onDone,
    onError: form.showRefusal,
  });
  return times ? (
    <OnlineButton
      label="Extend that stop instead"
      offlineLabel="Connect to extend"
      busy={isPending}
      onPress={mutate}
    />
  ) : null;
}

/** Adds or corrects a stop. The route's `tap` is the key of a refused outbox item that saving replaces. */
export function StopForm({ record, title, form, kept, saveThen }) {
  const navigation = useNavigation();
  const tap = useRoute().params?.tap;

  async function leave(message) {
    await kept.forget();
    if (tap) await removeItems(outboxItems().filter(({ key }) => key === tap));
    flashDone(message);
    navigation.goBack();
  }
  const footer = (
    <>
      <FormRefusal />
      {!record && <ExtendButton form={form} onDone={() => leave('Stop extended')} />}
      <SubmitButton
        as={OnlineButton}
        label="Save"
        offlineLabel="Connect to save"
        onPress={saveThen(() => leave('Saved'))}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <RestoredNotice kept={kept} />
      <StopFields />
    </Screen>
  );
}
