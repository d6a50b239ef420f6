import { useTranslation } from 'react-i18next';
import { useMessageSearch } from '../../chats/chatResources';
import { ResourceList } from '../ui/ResourceList';
import { SearchHitRow } from './SearchHitRow';

const isMessage = (item) => 'chatId' in item;
const getKey = (item) => `${isMessage(item) ? 'message' : 'chat'}/${item.id}`;

/** The `chats` whose title matches, then the matching messages of `chatId` or of all chats. */
export function SearchResults({ query, chatId, chats = [], renderChat, onOpen }) {
  const { t } = useTranslation();
  const hits = useMessageSearch(query, chatId);
  return (
    <ResourceList
      resource={hits}
      items={[...chats, ...hits.items]}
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
