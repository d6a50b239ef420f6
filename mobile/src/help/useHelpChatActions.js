import { useState } from 'react';
import { openHelpChat, sendHelpChatAction } from '../api/helpApi';
import { useSubmit } from '../data/useSubmit';
import { useEnterprise } from '../session/sessionStore';

/** The actions of a conversation, and its draft. Without a `chatId`, the first action starts a conversation. */
export function useHelpChatActions(chatId, onChange) {
  const enterprise = useEnterprise();
  const [draft, setDraft] = useState('');

  async function sendAction({ action, input }) {
    return sendHelpChatAction(chatId ?? (await openHelpChat(enterprise.id)).id, action, input);
  }

  function handleSuccess(chat, { sentDraft }) {
    // Keeps what was typed while the message was on its way.
    if (sentDraft) setDraft((text) => (text.startsWith(sentDraft) ? text.slice(sentDraft.length) : text));
    return onChange(chat);
  }

  const submission = useSubmit(sendAction, { onSuccess: handleSuccess });
  const { submit } = submission;
  return {
    submission,
    draft,
    setDraft,
    sendDraft: () => draft.trim() && submit({ action: 'messages', input: { body: draft }, sentDraft: draft }),
    sendMessage: (body) => submit({ action: 'messages', input: { body } }),
    chooseArticle: (articleId) => submit({ action: 'choice', input: { articleId } }),
    giveFeedback: (isHelpful) => submit({ action: 'feedback', input: { isHelpful } }),
    requestAgent: () => submit({ action: 'hand-off' }),
    requestTicket: () => submit({ action: 'ticket' }),
    endChat: () => submit({ action: 'end' }),
  };
}
