import { useRef } from 'react';
import { queueDraft, whenSent } from '../api/drafts';

/**
 * Gives `save(input, waitMs)` for a document's form, which ends as `whenSent` does. Input that has not changed is not
 * saved twice, so that pressing Post again after a lost reply repeats only the post; `startOver` undoes that.
 */
export function useDraftSaving(type, form, kept) {
  const last = useRef(null);
  const startOver = () => (last.current = null);

  async function save(input, waitMs) {
    const json = JSON.stringify(input);
    if (last.current?.json !== json) {
      last.current = { json, item: await queueDraft(type, form.getValues(), input) };
      form.setValue('follows', last.current.item.key);
    }
    await kept.forget();
    return whenSent(last.current.item, waitMs).catch((refusal) => {
      startOver();
      throw refusal;
    });
  }
  return { save, startOver };
}
