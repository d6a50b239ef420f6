import { useSubmit } from '../data/useSubmit';
import { confirmAction } from '../feedback/confirmation';

/** A useSubmit of a destructive `action`, whose `confirm({ title, message, confirmLabel }, input)` asks first. */
export function useConfirmedSubmit(action, options) {
  const submission = useSubmit(action, options);

  async function confirm(question, input) {
    if (await confirmAction({ ...question, isDestructive: true })) submission.submit(input);
  }

  return { ...submission, confirm };
}
