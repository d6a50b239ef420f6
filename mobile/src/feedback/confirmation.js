import { create } from 'zustand';
import { i18n } from '../i18n/i18n';
import { onSessionEnd } from '../session/sessionLifecycle';

export const useConfirmationStore = create(() => ({ question: null }));

// A question can name the user's records, so it must not stay over Sign-in.
onSessionEnd(() => answerConfirmation(false));

export function answerConfirmation(isConfirmed) {
  useConfirmationStore.getState().question?.resolve(isConfirmed);
  useConfirmationStore.setState({ question: null });
}

/** Asks `{ title, message, confirmLabel, cancelLabel, isDestructive }` in a dialog, and resolves with the answer. */
export function confirmAction(question) {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ question: { ...question, resolve } }));
}

/** Resolves with whether the user agrees to drop a form's unsaved input. */
export function confirmDiscard() {
  return confirmAction({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardMessage'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}
