import { useNavigation } from '@react-navigation/native';
import { OnlineButton } from '../../components/Button';
import { flashDone } from '../../components/Flashes';
import { FormRefusal, RestoredNotice, SubmitButton } from '../../components/form/FormParts';
import { Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useCan } from '../../hooks/useCompany';
import { useDeletion } from '../../hooks/useDeletion';

export function MasterForm({ description, record, title, kept, saveThen }) {
  const { entity, Fields, createLabel = 'Save', announce = () => flashDone('Saved') } = description;
  const navigation = useNavigation();
  const mayWrite = useCan()(`write:${entity}`);
  const deletion = useDeletion(entity, record, kept.forget, description.deletion);

  const save = saveThen((saved) => {
    announce(saved);
    navigation.goBack();
  });
  const footer = (
    <>
      <FormRefusal />
      <SubmitButton
        as={OnlineButton}
        label={record ? 'Save' : createLabel}
        offlineLabel="Connect to save"
        onPress={save}
      />
    </>
  );
  return (
    <Screen title={title} actions={[record && mayWrite && deletion.action]} footer={mayWrite && footer}>
      <RestoredNotice kept={kept} />
      <Stack gap="l" pointerEvents={mayWrite ? 'auto' : 'none'}>
        <Fields record={record} />
      </Stack>
      {deletion.sheet}
    </Screen>
  );
}
