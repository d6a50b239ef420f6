import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import {
  articleQuerySchema,
  helpChoiceSchema,
  helpDeskQuerySchema,
  helpFeedbackSchema,
  helpMessageSchema,
} from '@daybench/rules/help/helpSchemas';

export function registerHelpRoutes(api, { handOffs, helpArticles, helpChats, helpMessages }) {
  /** Registers `runAction(user, chatId, body)` as a POST that answers with the conversation. */
  function addAction(name, options, runAction) {
    api.post(`/help-chats/:helpChatId/${name}`, options, ({ user, params, body, locale }) => {
      runAction(user, params.helpChatId, body);
      return helpChats.viewChat(user, params.helpChatId, locale);
    });
  }

  const listPath = '/enterprises/:enterpriseId/help-chats';
  api.get('/help-articles', { query: articleQuerySchema }, ({ query, locale }) =>
    helpArticles.listArticles(query, locale),
  );
  api.get(listPath, { query: pageQuerySchema }, ({ user, params, query }) =>
    helpChats.listOwnChats(user, params.enterpriseId, query),
  );
  api.get(`${listPath}/latest`, {}, ({ user, params, locale }) =>
    helpChats.viewLatestChat(user, params.enterpriseId, locale),
  );
  api.post(listPath, {}, ({ user, params, locale }) =>
    helpChats.viewChat(user, helpChats.openChat(user, params.enterpriseId), locale),
  );
  api.get('/provider/help-chats', { query: helpDeskQuerySchema }, ({ user, query }) =>
    helpChats.listDeskChats(user, query),
  );
  api.get('/help-chats/:helpChatId', {}, ({ user, params, locale }) =>
    helpChats.viewChat(user, params.helpChatId, locale),
  );
  addAction('messages', { body: helpMessageSchema }, helpMessages.sendMessage);
  addAction('choice', { body: helpChoiceSchema }, helpMessages.chooseArticle);
  addAction('feedback', { body: helpFeedbackSchema }, helpMessages.giveFeedback);
  addAction('hand-off', {}, handOffs.requestAgent);
  addAction('ticket', {}, handOffs.requestTicket);
  addAction('end', {}, helpChats.endChat);
}
