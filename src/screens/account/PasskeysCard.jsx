import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { newPasskeySchema } from '../../../domain/signIn';
import { addPasskey } from '../../api/passkeys';
import { deleteRecord } from '../../api/records';
import { OnlineButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/Fields';
import { FormRefusal, SubmitButton } from '../../components/form/FormParts';
import { Stack } from '../../components/Layout';
import { ListRow } from '../../components/list/ListRow';
import { Notice } from '../../components/Notice';
import { ConfirmSheet, Sheet } from '../../components/Sheet';
import { Waiting } from '../../components/States';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useCompany';
import { useRead } from '../../hooks/useRead';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignInMethods } from '../../hooks/useSignInMethods';

function AddSheet({ onClose }) {
  const form = useSchemaForm(newPasskeySchema, { name: 'My phone' });
  const add = form.submit((passkey) => addPasskey(passkey).then(onClose));
  return (
    <FormProvider {...form}>
      <Sheet title="Add a passkey" onClose={onClose} footer={<SubmitButton label="Continue" onPress={add} />}>
        <Text>
          Anyone who can unlock this phone will be able to sign in as you, so add none on a shared one.
        </Text>
        <TextField name="name" label="Name" hint="To tell your passkeys apart" selectTextOnFocus />
        <FormRefusal />
      </Sheet>
    </FormProvider>
  );
}

function PasskeyRow({ passkey }) {
  const { name, createdAt, lastUsedAt } = passkey;
  const format = useFormat();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        title={name}
        subtitle={`${lastUsedAt ? 'Used' : 'Added'} ${format.dateTime(lastUsedAt ?? createdAt)}`}
        figure="Remove"
        figureTone="danger"
        accessibilityLabel={`Remove ${name}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title="Remove this passkey?"
          text={`“${name}” will no longer sign you in. You can always sign in with a code.`}
          label="Remove"
          tone="danger"
          onConfirm={() => deleteRecord('me/passkeys', passkey)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function PasskeysCard() {
  const read = useRead('/me/passkeys');
  const { whyNoPasskeys } = useSignInMethods();
  const [adding, setAdding] = useState(false);
  return (
    <Card title="Passkeys">
      <Text size={14} tone="muted">
        Sign in with your fingerprint, face or screen lock, with no code to wait for.
      </Text>
      {!read.data && <Waiting read={read} />}
      {read.data?.items.length > 0 && (
        <Stack>
          {read.data.items.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} />
          ))}
        </Stack>
      )}
      {whyNoPasskeys ? (
        <Notice>{whyNoPasskeys}</Notice>
      ) : (
        <OnlineButton
          icon="fingerprint"
          label="Add a passkey"
          offlineLabel="Connect to add"
          onPress={() => setAdding(true)}
        />
      )}
      {adding && <AddSheet onClose={() => setAdding(false)} />}
    </Card>
  );
}
