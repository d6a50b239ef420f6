import { useTranslation } from 'react-i18next';
import { useChats } from '../../chats/chatResources';
import { ResourceList } from '../ui/ResourceList';
import { ChatListRow } from './ChatListRow';

export function ChatChoiceList({ query, onChoose }) {
  const { t } = useTranslation();
  const chats = useChats({ q: query });
  return (
    <ResourceList
      resource={chats}
      renderItem={(chat) => <ChatListRow chat={chat} onPress={() => onChoose(chat)} />}
      empty={{ icon: 'magnify', message: t('chats.noResults') }}
    />
  );
}
