import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ question: null }));

export function answerConfirmation(isConfirmed) {
  useConfirmationStore.getState().question?.resolve(isConfirmed);
  useConfirmationStore.setState({ question: null });
}

/** Asks `{ title, message, confirmLabel, cancelLabel, isDestructive }` in a dialog, and resolves with the answer. */
export function confirmAction(question) {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ question: { ...question, resolve } }));
}
