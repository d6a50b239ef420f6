import { confirmAction } from '../feedback/confirmation';
import { useSubmit } from './useSubmit';

/**
 * A useSubmit whose `confirm(question, input)` asks before it submits. `question` is that of confirmAction, and
 * is destructive unless it says otherwise.
 */
export function useConfirmedSubmit(action, options) {
  const submission = useSubmit(action, options);

  async function confirm(question, input) {
    if (await confirmAction({ isDestructive: true, ...question })) submission.submit(input);
  }

  return { ...submission, confirm };
}
