import { createArticleService } from './articleService.js';
import { createHandOffService } from './handOffService.js';
import { createHelpChatService } from './helpChatService.js';
import { createHelpMessageService } from './helpMessageService.js';
import { registerHelpRoutes } from './helpRoutes.js';

export function registerHelpArea(context) {
  context.services.helpArticles = createArticleService(context);
  context.services.helpChats = createHelpChatService(context);
  context.services.helpMessages = createHelpMessageService(context);
  context.services.handOffs = createHandOffService(context);
  registerHelpRoutes(context.api, context.services);
}
