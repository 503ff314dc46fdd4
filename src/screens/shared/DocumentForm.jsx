import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, OnlineButton } from '../../components/Button';
import { actionLook, ActionSheet } from '../../components/document/ActionSheet';
import { flashDone } from '../../components/Flashes';
import { FormRefusal, RestoredNotice, SubmitButton } from '../../components/form/FormParts';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useCompany';

const CURED_BY_TODAY = ['back_dated', 'counted_since', 'future_date', 'locked_date'];

/** Saves a draft, or saves it and goes straight on to its first action. A refusal comes back to the form. */
export function DocumentForm({ description: type, record, title, form, kept, saveThen }) {
  const navigation = useNavigation();
  const today = useToday();
  const [action] = Object.keys(type.transitions);
  const [draft, setDraft] = useState(null);

  const show = ({ id }) => (record ? navigation.goBack() : navigation.replace(`${type.entity}/view`, { id }));
  const saveDraft = saveThen((saved) => {
    flashDone('Draft saved');
    show(saved);
  });
  const saveAndAsk = saveThen(setDraft);

  function pointAt(refusal) {
    setDraft(null);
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
        <Button grow label="Save draft" onPress={saveDraft} />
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
          {...{ type, action }}
          document={draft}
          onDone={show}
          onRefused={pointAt}
          onClose={() => setDraft(null)}
        />
      )}
    </Screen>
  );
}
