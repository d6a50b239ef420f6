import { useHelpChat } from '../../help/helpResources';
import { useMarkRecordRead } from '../../notifications/useMarkRecordRead';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { ResourceContent } from '../ui/ResourceContent';
import { HelpConversation } from './HelpConversation';

export function HelpChatDetail({ chatId }) {
  const resource = useHelpChat(chatId);
  useMarkRecordRead(`/help/${chatId}`);
  return (
    <ResourceContent resource={resource}>
      {(chat) => (
        <>
          {chat.viewerSide === 'agent' && (
            <ListRow
              title={chat.userName}
              subtitle={chat.enterpriseName}
              leading={<NameAvatar name={chat.userName} />}
            />
          )}
          <HelpConversation chat={chat} onChange={resource.setData} />
        </>
      )}
    </ResourceContent>
  );
}
