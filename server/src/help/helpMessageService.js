import { MAX_HELP_MESSAGE_COUNT } from '@daybench/rules/help/helpSchemas';
import { ConflictError, FieldError } from '../platform/errors.js';

/** The turns of a help conversation: with the bot first, and with agents after the hand-off. */
export function createHelpMessageService({ services }) {
  const { helpArticles, helpChats } = services;

  /** Returns the conversation's last message, and throws 409 when it has room for no other. */
  function requireRoom(user, chat) {
    const messages = helpChats.listMessages(chat.id, user.locale);
    if (messages.length >= MAX_HELP_MESSAGE_COUNT) throw new ConflictError('helpChatFull');
    return { lastMessage: messages.at(-1) };
  }

  function notifyOtherSide(user, chat) {
    const notice = { type: 'helpChat.reply', values: { name: user.name }, path: `/help/${chat.id}` };
    if (chat.viewerSide === 'agent') {
      services.notifications.notifyUsers({
        ...notice,
        userIds: [chat.userId],
        enterpriseId: chat.enterpriseId,
      });
      return;
    }
    // The provider may have closed its enterprise since an agent answered.
    const provider = services.provider.findProvider();
    if (chat.agentId && provider) {
      const userIds = services.provider.findStaffMember(chat.agentId)
        ? [chat.agentId]
        : services.provider.listStaffIds();
      services.notifications.notifyUsers({ ...notice, userIds, enterpriseId: provider.id });
    }
  }

  /** An agent's message takes the conversation out of the queue, or over from another agent. */
  function sendMessage(user, chatId, { body }) {
    const chat = helpChats.getOpenChat(user, chatId);
    const { lastMessage } = requireRoom(user, chat);
    const message = { sender: chat.viewerSide, senderId: user.id, kind: 'text', body };
    if (chat.status === 'bot') {
      helpChats.saveChat(chat, [message, { sender: 'bot', ...helpArticles.answerQuestion(body) }]);
      return;
    }
    helpChats.saveChat(chat.viewerSide === 'agent' ? { ...chat, status: 'agent', agentId: user.id } : chat, [
      message,
    ]);
    // A run of messages from one side gives one notification.
    if (lastMessage.sender !== message.sender) notifyOtherSide(user, chat);
  }

  function chooseArticle(user, chatId, { articleId }) {
    const chat = helpChats.getBotChat(user, chatId);
    requireRoom(user, chat);
    const [article] = helpArticles.findArticles([articleId], user.locale);
    if (!article) throw new FieldError('articleId', 'unknownArticle');
    const articleIds = [articleId];
    helpChats.saveChat(chat, [
      // `body` keeps the choice readable if the article later leaves the catalog.
      { sender: 'user', senderId: user.id, kind: 'choice', body: article.title, articleIds },
      { sender: 'bot', kind: 'article', articleIds },
    ]);
  }

  /** Answers the bot's question of whether its steps helped. Steps that helped end the conversation. */
  function giveFeedback(user, chatId, { isHelpful }) {
    const chat = helpChats.getBotChat(user, chatId);
    if (requireRoom(user, chat).lastMessage?.kind !== 'article') throw new ConflictError();
    helpChats.saveChat(isHelpful ? { ...chat, status: 'ended' } : chat, [
      { sender: 'user', senderId: user.id, kind: isHelpful ? 'helped' : 'notHelped' },
      { sender: 'bot', kind: isHelpful ? 'solved' : 'unsolved' },
    ]);
  }

  return { sendMessage, chooseArticle, giveFeedback };
}
