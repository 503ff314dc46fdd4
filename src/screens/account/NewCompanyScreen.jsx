import { FormProvider } from 'react-hook-form';
import { createCompany } from '../../api/account';
import { OnlineButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormRefusal, SubmitButton } from '../../components/form/FormParts';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useUnsentWork } from '../../hooks/useUnsentWork';
import { NewCompanyFields, useNewCompanyForm } from './CompanyFields';

/** A further company, for someone who is already in one. */
export function NewCompanyScreen() {
  const form = useNewCompanyForm();
  const { warning } = useUnsentWork();
  const footer = (
    <>
      <FormRefusal />
      <SubmitButton
        as={OnlineButton}
        label="Create company"
        offlineLabel="Connect to create"
        onPress={form.submit(createCompany)}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title="New company" footer={footer}>
        <Notice>
          It gets its own stock, books and members. Switch between your companies under Account.
        </Notice>
        {warning && <Notice tone="warning">{warning}</Notice>}
        <Card>
          <NewCompanyFields />
        </Card>
      </Screen>
    </FormProvider>
  );
}
