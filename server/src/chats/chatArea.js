import { createChatListService } from './chatListService.js';
import { createChatMemberService } from './chatMemberService.js';
import { registerChatRoutes } from './chatRoutes.js';
import { createChatService } from './chatService.js';
import { createDigestService } from './digestService.js';
import { createGroupService } from './groupService.js';
import { createHistoryService } from './historyService.js';
import { createMessageDetailService } from './messageDetailService.js';
import { createMessageEditService } from './messageEditService.js';
import { registerMessageFrames, registerMessageRoutes } from './messageRoutes.js';
import { createMessageSearchService } from './messageSearchService.js';
import { createMessageService } from './messageService.js';

export function registerChatArea(context) {
  const { api, services } = context;
  services.chats = createChatService(context);
  services.chatList = createChatListService(context);
  services.chatMembers = createChatMemberService(context);
  services.chatGroups = createGroupService(context);
  services.messages = createMessageService(context);
  services.messageDetails = createMessageDetailService(context);
  services.messageEdits = createMessageEditService(context);
  services.messageHistory = createHistoryService(context);
  services.messageSearch = createMessageSearchService(context);
  services.digests = createDigestService(context);
  registerChatRoutes(api, services);
  registerMessageRoutes(api, services);
  registerMessageFrames(context);
}
