import { useTranslation } from 'react-i18next';
import { useChats, useMessageSearch } from '../../chats/chatResources';
import { ResourceList } from '../ui/ResourceList';
import { SearchHitRow } from './SearchHitRow';

const isMessage = (item) => 'chatId' in item;
const getKey = (item) => `${isMessage(item) ? 'message' : 'chat'}/${item.id}`;

/** The matching messages of `chatId`. Without one, the chats whose title matches and then the messages of all. */
export function SearchResults({ query, chatId, renderChat, onOpen }) {
  const { t } = useTranslation();
  const chats = useChats({ q: query, isEnabled: !chatId });
  const hits = useMessageSearch(query, chatId);
  return (
    <ResourceList
      resource={hits}
      items={chatId ? hits.items : [...chats.items, ...hits.items]}
      getKey={getKey}
      renderItem={(item) =>
        isMessage(item) ? (
          <SearchHitRow hit={item} query={query} onPress={() => onOpen(item)} />
        ) : (
          renderChat(item)
        )
      }
      empty={{ icon: 'magnify', message: t('chats.noResults') }}
    />
  );
}
