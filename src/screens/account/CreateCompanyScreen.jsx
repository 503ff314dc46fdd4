import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { currencyNameOf, newCompanySchema } from '../../../domain/company';
import { createCompany, signOut } from '../../api/account';
import { newId } from '../../api/ids';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/Fields';
import { FormRefusal, SubmitButton } from '../../components/form/FormParts';
import { useValue } from '../../components/form/scope';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Welcome } from './Welcome';

const CurrencyField = () => (
  <TextField
    name="currency"
    label="Currency"
    required
    icon="cash"
    autoCapitalize="characters"
    autoCorrect={false}
    maxLength={3}
    hint={currencyNameOf(useValue('currency')) ?? 'Three letters, such as USD or EUR'}
  />
);

export function CreateCompanyScreen() {
  const [initial] = useState(() => ({
    id: newId(),
    currency: '',
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  }));
  const form = useSchemaForm(newCompanySchema, initial);
  return (
    <Welcome
      title="Create your company"
      text="To join one instead, ask its owner to invite you, then sign in again."
    >
      <FormProvider {...form}>
        <TextField name="name" label="Company name" required icon="domain" autoCapitalize="words" />
        <CurrencyField />
        <TextField
          name="defaultWarehouse"
          label="Default warehouse"
          icon="warehouse"
          hint="Where you keep most of your stock"
        />
        <FormRefusal />
        <SubmitButton label="Create company" onPress={form.submit(createCompany)} />
      </FormProvider>
      <Button kind="plain" label="Sign out" onPress={signOut} />
    </Welcome>
  );
}
