import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { accountMapSchema, ACCOUNTS } from '../../../domain/accounts';
import { companySchema } from '../../../domain/company';
import { saveSettings } from '../../api/account';
import { OnlineButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { flashDone } from '../../components/Flashes';
import { DateField, TextField } from '../../components/form/Fields';
import { FormRefusal, RestoredNotice, SubmitButton } from '../../components/form/FormParts';
import { useValue } from '../../components/form/scope';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useCompany';
import { useKeptInput } from '../../hooks/useKeptInput';
import { useRead } from '../../hooks/useRead';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { CompanyFields } from '../account/CompanyFields';

const TITLE = 'Company settings';

const settingsSchema = companySchema.extend(accountMapSchema.shape);

function LockCard() {
  const locksToday = useValue('lockDate') >= useToday();
  return (
    <Card title="Closed books">
      <DateField
        name="lockDate"
        label="Lock date"
        clearable
        hint="Nothing can be posted on or before this day"
      />
      {locksToday && <Notice tone="warning">With this date, nobody can post anything today.</Notice>}
    </Card>
  );
}

const AccountsCard = () => (
  <Card title="Account codes">
    <Text size={14} tone="muted">
      Match these to your chart of accounts. A new code shows on past entries too, and posts nothing.
    </Text>
    {Object.entries(ACCOUNTS).map(([key, { name }]) => (
      <TextField key={key} name={key} label={name} required autoCapitalize="none" autoCorrect={false} />
    ))}
  </Card>
);

function SettingsForm({ settings, navigation }) {
  const form = useSchemaForm(settingsSchema, settings);
  const kept = useKeptInput('company', form);
  const save = form.submit(async (input) => {
    // The map has no version, so a code that was left alone is not sent over someone else's change.
    const changedKeys = Object.keys(ACCOUNTS).filter((key) => input[key] !== settings[key]);
    const codes = Object.fromEntries(changedKeys.map((key) => [key, input[key]]));
    await saveSettings({ ...companySchema.parse(input), version: form.getValues('version') }, codes);
    await kept.forget();
    flashDone('Saved');
    navigation.goBack();
  });
  const footer = (
    <>
      <FormRefusal />
      <SubmitButton as={OnlineButton} label="Save" offlineLabel="Connect to save" onPress={save} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={TITLE} footer={footer}>
        <RestoredNotice kept={kept} />
        <Card title="Company">
          <CompanyFields />
        </Card>
        <LockCard />
        <AccountsCard />
      </Screen>
    </FormProvider>
  );
}

function CompanySettingsScreen({ navigation }) {
  const reads = [useRead('/company'), useRead('/account-map')];
  const awaited = reads.find((read) => !read.isSettled || !read.data);
  const [settings, setSettings] = useState();
  if (settings) return <SettingsForm settings={settings} navigation={navigation} />;
  if (!awaited) setSettings({ ...reads[0].data, ...reads[1].data });
  return <Screen title={TITLE} read={{ ...awaited, data: undefined }} />;
}

export const companySettings = {
  name: 'company',
  component: CompanySettingsScreen,
  permission: 'write:company',
  menu: { title: TITLE, icon: 'cog-outline' },
};
