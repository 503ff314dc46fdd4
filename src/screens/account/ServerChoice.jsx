import { FormProvider } from 'react-hook-form';
import { serverAddressSchema } from '../../../domain/serverAddress';
import { chooseServer } from '../../api/account';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/Fields';
import { FormRefusal, SubmitButton } from '../../components/form/FormParts';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export const ServerLine = ({ serverUrl, onChange }) => (
  <Row>
    <Text size={12} tone="muted" grow>
      Server: {serverUrl}
    </Text>
    <Button kind="plain" label="Change" accessibilityLabel="Change server" onPress={onChange} />
  </Row>
);

export function ServerStep({ serverUrl, onDone }) {
  const form = useSchemaForm(serverAddressSchema, { serverUrl });
  const connect = form.submit((address) => chooseServer(address).then(onDone));
  return (
    <FormProvider {...form}>
      <TextField
        name="serverUrl"
        label="Server address"
        icon="server-network"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        hint="It is in your invitation, or ask whoever runs the server"
        onSubmitEditing={connect}
      />
      <FormRefusal />
      <SubmitButton label="Connect" onPress={connect} />
      {serverUrl ? <Button kind="plain" label="Cancel" onPress={onDone} /> : null}
    </FormProvider>
  );
}
