import { openHelpChat, sendHelpChatAction } from '../api/helpApi';
import { removeSentText, saveDraft, useDraft } from '../data/draftStore';
import { useSubmit } from '../data/useSubmit';
import { useEnterprise } from '../session/sessionStore';

/** The actions of a conversation, and its draft. If it has no `id` yet, the first action starts it. */
export function useHelpChatActions({ id: chatId, viewerSide }, onChange) {
  const enterprise = useEnterprise();
  // A user has one open conversation at a time, and types in it before it has an id.
  const draftId = `help/${viewerSide === 'user' ? enterprise.id : chatId}`;
  const draft = useDraft(draftId);

  async function sendAction({ action, input }) {
    return sendHelpChatAction(chatId ?? (await openHelpChat(enterprise.id)).id, action, input);
  }

  function handleSuccess(chat, { sentDraft }) {
    if (sentDraft) removeSentText(draftId, sentDraft);
    return onChange(chat);
  }

  const submission = useSubmit(sendAction, { onSuccess: handleSuccess });
  const { submit } = submission;
  return {
    submission,
    draft,
    setDraft: (text) => saveDraft(draftId, text),
    sendDraft: () => draft.trim() && submit({ action: 'messages', input: { body: draft }, sentDraft: draft }),
    sendMessage: (body) => submit({ action: 'messages', input: { body } }),
    chooseArticle: (articleId) => submit({ action: 'choice', input: { articleId } }),
    giveFeedback: (isHelpful) => submit({ action: 'feedback', input: { isHelpful } }),
    requestAgent: () => submit({ action: 'hand-off' }),
    requestTicket: () => submit({ action: 'ticket' }),
    endChat: () => submit({ action: 'end' }),
  };
}
