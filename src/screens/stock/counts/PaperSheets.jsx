// Figures from paper take one "counted at" time for the batch.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { paperTimeSchema } from '../../../../domain/counts/stockCount';
import { counted } from '../../../../domain/words';
import { refreshReads } from '../../../api/queries';
import { pickSpreadsheet, uploadFile } from '../../../api/upload';
import { Button, OnlineButton } from '../../../components/Button';
import { flashDone, flashError } from '../../../components/Flashes';
import { InstantField } from '../../../components/form/InstantField';
import { FileRefusal } from '../../../components/import/FileRefusal';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const CountedAt = ({ form }) => (
  <FormProvider {...form}>
    <InstantField
      name="countedAt"
      label="Counted at"
      required
      hint="Each figure is compared with the books at this moment."
    />
  </FormProvider>
);

export function PaperTimeSheet({ count, counter, onClose }) {
  const form = useSchemaForm(paperTimeSchema(count), {});
  const start = form.submit(({ countedAt }) => {
    counter.set({ paperTime: countedAt });
    onClose();
  });
  return (
    <Sheet
      title="Type in from paper"
      onClose={onClose}
      footer={<Button kind="main" label="Start typing" onPress={start} />}
    >
      <Text tone="muted">Goods may have moved since the sheet was filled in, so say when that was.</Text>
      <CountedAt form={form} />
    </Sheet>
  );
}

export function ImportSheet({ count, onClose }) {
  const form = useSchemaForm(paperTimeSchema(count), {});
  const [untimed, setUntimed] = useState(null);
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ file, countedAt }) =>
      uploadFile(`/stock-counts/${count.id}/sheet`, file, { params: { countedAt } }),
    onError: ({ code }, { file }) => setUntimed(code === 'counted_at_needed' ? file : null),
    onSuccess({ entered }) {
      refreshReads();
      flashDone(`${counted(entered, 'line')} entered`);
      onClose();
    },
  });
  const choose = () => pickSpreadsheet().then((file) => file && mutate({ file }), flashError);
  const button = untimed
    ? { label: 'Import', onPress: form.submit(({ countedAt }) => mutate({ file: untimed, countedAt })) }
    : { label: 'Choose a file', onPress: choose };
  return (
    <Sheet
      title="Import a filled sheet"
      onClose={onClose}
      footer={<OnlineButton kind="main" offlineLabel="Connect to import" busy={isPending} {...button} />}
    >
      <Text tone="muted">
        Share the count sheet as CSV, fill in its Counted column, and choose it here. Rows left blank are
        skipped.
      </Text>
      {error && (untimed ? <Notice tone="warning">{error.message}</Notice> : <FileRefusal error={error} />)}
      {untimed && <CountedAt form={form} />}
    </Sheet>
  );
}
