import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { codeRequestSchema, codeSchema } from '../../../domain/signIn';
import { requestCode, signInWithCode } from '../../api/account';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/Fields';
import { FormRefusal, SubmitButton } from '../../components/form/FormParts';
import { Notice } from '../../components/Notice';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Welcome } from './Welcome';

function EmailStep({ email: typedBefore, onSent }) {
  const form = useSchemaForm(codeRequestSchema, { email: typedBefore });
  const send = form.submit(async ({ email }) => onSent({ email, ...(await requestCode(email)) }));
  return (
    <FormProvider {...form}>
      <TextField
        name="email"
        label="Email"
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={send}
      />
      <FormRefusal />
      <SubmitButton label="Send me a code" onPress={send} />
    </FormProvider>
  );
}

function CodeStep({ email, delivery, onBack }) {
  const form = useSchemaForm(codeSchema, { email, code: '' });
  const signIn = form.submit(signInWithCode);
  return (
    <FormProvider {...form}>
      <Notice>
        {delivery === 'console'
          ? `This server sends no mail. The code for ${email} is in the window where the server runs.`
          : `We sent a code to ${email}. It lasts ten minutes.`}
      </Notice>
      <TextField
        name="code"
        label="Code"
        icon="lock-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={signIn}
      />
      <FormRefusal />
      <SubmitButton label="Sign in" onPress={signIn} />
      <Button kind="plain" label="Get a new code" onPress={onBack} />
    </FormProvider>
  );
}

export function SignInScreen() {
  const [{ email, delivery }, setRequest] = useState({ email: '' });
  return (
    <Welcome title="Inventory Supply Chain" text="Sign in, or start a company, with your email address.">
      {delivery ? (
        <CodeStep {...{ email, delivery }} onBack={() => setRequest({ email })} />
      ) : (
        <EmailStep email={email} onSent={setRequest} />
      )}
    </Welcome>
  );
}
