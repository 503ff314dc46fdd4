import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { TIMEOUT_MS } from '../../api/http';
import { OnlineButton } from '../../components/Button';
import { actionLook, ActionSheet } from '../../components/document/ActionSheet';
import { flashDone } from '../../components/Flashes';
import { FormRefusal, RestoredNotice, SubmitButton } from '../../components/form/FormParts';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useCompany';
import { useDraftSaving } from '../../hooks/useDraftSaving';
import { isConflict } from './ConflictSheet';
import { DraftConflictSheet } from './DraftConflictSheet';

// A draft is safe on the phone at once. The form stays this long only to show a refusal beside its fields.
const DRAFT_WAIT_MS = 3000;

const CURED_BY_TODAY = ['back_dated', 'counted_since', 'future_date', 'locked_date'];

/** Saves a draft, or saves it and goes straight on to its first action. A refusal comes back to the form. */
export function DocumentForm({ description: type, record, title, form, kept }) {
  const navigation = useNavigation();
  const today = useToday();
  const [action] = Object.keys(type.transitions);
  const [draft, setDraft] = useState(null);
  const [conflict, setConflict] = useState(null);
  const { save, startOver } = useDraftSaving(type, form, kept);

  function show(id) {
    setConflict(null);
    if (!navigation.isFocused()) return;
    if (!id || id === record?.id) navigation.goBack();
    else navigation.replace(`${type.entity}/view`, { id });
  }
  function leave(message) {
    flashDone(message);
    show(form.getValues('id'));
  }
  const saveThen = (next, waitMs) =>
    form.submit(async (input) => {
      try {
        const saved = await save(input, waitMs);
        return saved ? next(saved) : leave('Draft saved on this phone');
      } catch (error) {
        if (!isConflict(error)) throw error;
        setConflict(error.item);
      }
    });
  const saveDraft = saveThen(() => leave('Draft saved'), DRAFT_WAIT_MS);
  const saveAndAsk = saveThen(setDraft, TIMEOUT_MS);

  function pointAt(refusal) {
    setDraft(null);
    startOver();
    form.showRefusal(refusal);
  }
  function retryToday() {
    form.setValue('date', today);
    saveAndAsk();
  }

  const footer = (
    <>
      <FormRefusal
        actionFor={(code) => CURED_BY_TODAY.includes(code) && { label: 'Use today', onPress: retryToday }}
      />
      <Row wrap>
        <SubmitButton kind="tinted" grow label="Save draft" onPress={saveDraft} />
        <SubmitButton
          as={OnlineButton}
          grow
          label={actionLook(type, action).label}
          onPress={saveAndAsk}
          style={{ minWidth: '50%' }}
        />
      </Row>
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <RestoredNotice kept={kept} />
      <type.Fields record={record} />
      {draft && (
        <ActionSheet
          type={type}
          action={action}
          document={draft}
          onDone={({ id }) => show(id)}
          onRefused={pointAt}
          onClose={() => setDraft(null)}
        />
      )}
      {conflict && (
        <DraftConflictSheet type={type} item={conflict} onSettled={show} onClose={() => setConflict(null)} />
      )}
    </Screen>
  );
}
