import { useFormState } from 'react-hook-form';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Why the form was not accepted. It stands by the button, where the eye is when that happens. */
export function FormRefusal({ actionFor }) {
  const refusal = useFormState().errors.root?.refusal;
  return refusal ? (
    <Notice tone="danger" action={actionFor?.(refusal.type)}>
      {refusal.message}
    </Notice>
  ) : null;
}

/** A main button that shows the form's progress. */
export const SubmitButton = ({ as: Kind = Button, ...props }) => (
  <Kind kind="main" {...props} busy={useFormState().isSubmitting} />
);

export const RestoredNotice = ({ kept }) =>
  kept.restored && (
    <Notice icon="history" action={{ label: 'Discard', onPress: kept.discard }}>
      You left this unsaved, so it was kept.
    </Notice>
  );
