import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { IMPORT_KINDS, importPermission } from '../../../../domain/imports/kinds';
import { roleMessage } from '../../../../domain/roles';
import { counted } from '../../../../domain/words';
import { Button, OnlineButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Segments } from '../../../components/Chips';
import { FileRefusal } from '../../../components/import/FileRefusal';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import { useCan, useRole } from '../../../hooks/useCompany';
import { useOpener } from '../../../hooks/useOpener';
import { Columns } from './Columns';
import { Drafts, useAdjustments } from './Drafts';
import { Outcome, PreviewRows } from './Preview';
import { useImport } from './useImport';

function Progress({ file, sent, isSaving }) {
  const isSent = sent === 1;
  const step = isSent
    ? `${isSaving ? 'Importing' : 'Checking'} the rows…`
    : `Sending… ${Math.round(sent * 100)}%`;
  return (
    <Card title={file.name}>
      <View>
        <ProgressBar accessibilityLabel={step} progress={sent} indeterminate={isSent} />
      </View>
      <Text size={14} tone="muted">
        {step}
      </Text>
    </Card>
  );
}

function Steps({ kind, job, made }) {
  const { file, error, preview, result } = job;
  if (job.isChecking || job.isSaving) return <Progress {...job} />;
  if (result) {
    return (
      <>
        <Notice tone="success">The file is imported.</Notice>
        {result.adjustmentIds?.length > 0 && <Drafts {...made} />}
        <Outcome kind={kind} file={file} outcome={result} />
      </>
    );
  }
  return (
    <>
      {error && <FileRefusal error={error} />}
      {preview && !error && <Notice>Check what was read. Nothing is saved until you import.</Notice>}
      {preview ? (
        <>
          <Outcome kind={kind} file={file} outcome={preview} />
          <PreviewRows kind={kind} outcome={preview} />
        </>
      ) : (
        <Columns kind={kind} />
      )}
    </>
  );
}

/** The main button, until the file is in. */
function nextStep({ isChecking, isSaving, preview, error, isRefused, choose, checkAgain, save }) {
  if (preview) return { label: `Import ${counted(preview.rows, 'row')}`, onPress: save, busy: isSaving };
  if (error && !isRefused) return { label: 'Try again', onPress: checkAgain };
  return { label: 'Choose a file', icon: 'file-search-outline', onPress: choose, busy: isChecking };
}

function KindImport({ kind, kinds, navigation }) {
  const job = useImport(kind);
  const made = useAdjustments(job.result?.adjustmentIds);
  const openNextDraft = useOpener()('adjustments', made.nextDraft?.id);
  const step = nextStep(job);
  const footer = (
    <>
      {job.result ? (
        <Button
          kind="main"
          label={openNextDraft ? 'Open the next draft' : 'Done'}
          onPress={openNextDraft ?? navigation.goBack}
        />
      ) : (
        <OnlineButton kind="main" offlineLabel="Connect to import" {...step} />
      )}
      {step.onPress !== job.choose && !step.busy && (
        <Button kind="plain" label="Choose another file" onPress={job.choose} />
      )}
    </>
  );
  return (
    <Screen title={`Import ${kind.title.toLowerCase()}`} footer={footer}>
      {kinds.length > 1 && !step.busy && (
        <Segments
          options={kinds.map(({ name, title }) => ({ value: name, label: title }))}
          value={kind.name}
          onChange={(name) => navigation.setParams({ kind: name })}
        />
      )}
      <Steps kind={kind} job={job} made={made} />
    </Screen>
  );
}

/** Imports any kind that the role may write. The route's `kind` says which to start with. */
export function ImportScreen({ navigation, route }) {
  const can = useCan();
  const role = useRole();
  const kinds = IMPORT_KINDS.filter((kind) => can(importPermission(kind)));
  const kind = kinds.find(({ name }) => name === route.params?.kind) ?? kinds[0];
  return kind ? (
    <KindImport key={kind.name} kind={kind} kinds={kinds} navigation={navigation} />
  ) : (
    <Screen title="Import">
      <EmptyState icon="lock-outline" title="Nothing to import" text={roleMessage(role)} />
    </Screen>
  );
}
