import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { createCompany, joinCompany, signOut } from '../../api/account';
import { refreshProfile } from '../../api/client';
import { Button } from '../../components/Button';
import { FormRefusal, SubmitButton } from '../../components/form/FormParts';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { NewCompanyFields, useNewCompanyForm } from './CompanyFields';
import { Welcome } from './Welcome';

/** Where someone lands who is in no company yet. */
export function CreateCompanyScreen() {
  const form = useNewCompanyForm();
  const joining = useMutation({ mutationFn: joinCompany });
  useEffect(refreshProfile, []);
  return (
    <Welcome title="Create your company" text="Or ask an owner to invite you to theirs." compact>
      <FormProvider {...form}>
        <NewCompanyFields />
        <FormRefusal />
        <SubmitButton label="Create company" onPress={form.submit(createCompany)} />
      </FormProvider>
      {joining.error && <Notice tone="warning">{joining.error.message}</Notice>}
      <Row wrap>
        <Button grow label="I was invited" busy={joining.isPending} onPress={joining.mutate} />
        <Button kind="plain" label="Sign out" onPress={signOut} />
      </Row>
    </Welcome>
  );
}
