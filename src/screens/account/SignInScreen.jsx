import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { APP_NAME, CODE_MINUTES, codeRequestSchema, codeSchema } from '../../../domain/signIn';
import { requestCode, signInWithCode } from '../../api/account';
import { signInWithPasskey } from '../../api/passkeys';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/form/EmailField';
import { TextField } from '../../components/form/Fields';
import { FormRefusal, SubmitButton } from '../../components/form/FormParts';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignInMethods } from '../../hooks/useSignInMethods';
import { CAN_CHANGE_SERVER } from '../../platform/server';
import { useSession } from '../../stores/session';
import { ServerLine, ServerStep } from './ServerChoice';
import { Welcome } from './Welcome';

function PasskeySignIn() {
  const { whyNoPasskeys } = useSignInMethods();
  const { mutate, isPending, error } = useMutation({ mutationFn: signInWithPasskey });
  if (whyNoPasskeys) {
    return (
      <Text size={12} tone="muted" center>
        {whyNoPasskeys}
      </Text>
    );
  }
  return (
    <>
      <Button icon="fingerprint" label="Use a passkey" busy={isPending} onPress={mutate} />
      {error && <Notice tone="danger">{error.message}</Notice>}
    </>
  );
}

function EmailStep({ email: typedBefore, onSent }) {
  const form = useSchemaForm(codeRequestSchema, { email: typedBefore });
  const send = form.submit(async ({ email }) => onSent({ email, ...(await requestCode(email)) }));
  return (
    <FormProvider {...form}>
      <EmailField autoComplete="email" onSubmitEditing={send} />
      <FormRefusal />
      <SubmitButton label="Send me a code" onPress={send} />
      <PasskeySignIn />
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
          : `We sent a code to ${email}. It lasts ${CODE_MINUTES} minutes.`}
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

function Steps() {
  const { serverUrl, endedBecause } = useSession();
  const [{ email, delivery }, setRequest] = useState({ email: '' });
  const [choosingServer, setChoosingServer] = useState(!serverUrl);
  if (choosingServer) return <ServerStep serverUrl={serverUrl} onDone={() => setChoosingServer(false)} />;
  if (delivery) return <CodeStep email={email} delivery={delivery} onBack={() => setRequest({ email })} />;
  return (
    <>
      {endedBecause && <Notice tone="warning">{endedBecause}</Notice>}
      <EmailStep email={email} onSent={setRequest} />
      {CAN_CHANGE_SERVER && <ServerLine serverUrl={serverUrl} onChange={() => setChoosingServer(true)} />}
    </>
  );
}

export const SignInScreen = () => (
  <Welcome title={APP_NAME} text="Sign in, or start a company, with your email address.">
    <Steps />
  </Welcome>
);
