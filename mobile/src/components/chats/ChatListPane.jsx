import { CHAT_FILTERS } from '@daybench/rules/chats/chatSchemas';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChats } from '../../chats/chatResources';
import { useChatSettings } from '../../chats/useChatSettings';
import { useMessenger } from '../../chats/useMessenger';
import { useDebouncedValue } from '../../data/useDebouncedValue';
import { SPACING } from '../../theme/tokens';
import { ChoiceChips } from '../ui/ChoiceChips';
import { MenuDialog } from '../ui/MenuDialog';
import { ResourceList } from '../ui/ResourceList';
import { SearchField } from '../ui/SearchField';
import { SubmitError } from '../ui/SubmitError';
import { ChatListRow } from './ChatListRow';
import { SearchResults } from './SearchResults';

const PRELOADED_CHAT_COUNT = 8;

export function ChatListPane({ selectedId, onOpen, onStartChat }) {
  const { t } = useTranslation();
  const { conversations } = useMessenger();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');
  const [menuChat, setMenuChat] = useState(null);
  const q = useDebouncedValue(searchText.trim());
  const chats = useChats({ filter });
  const settings = useChatSettings();

  useEffect(() => {
    chats.items.slice(0, PRELOADED_CHAT_COUNT).forEach(({ id }) => conversations.preloadConversation(id));
  }, [chats.items, conversations]);

  const renderChat = (chat) => (
    <ChatListRow
      chat={chat}
      isSelected={chat.id === selectedId}
      onPress={() => onOpen(chat.id)}
      onLongPress={() => setMenuChat(chat)}
    />
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t('chats.searchAll')} value={searchText} onChange={setSearchText} />
        {!q && (
          <ChoiceChips
            options={CHAT_FILTERS.map((value) => ({ value, label: t(`chats.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        )}
        <SubmitError submission={settings.submission} />
      </View>
      {q ? (
        <SearchResults query={q} renderChat={renderChat} onOpen={(hit) => onOpen(hit.chatId, hit.sequence)} />
      ) : (
        <ResourceList
          key={filter}
          resource={chats}
          renderItem={renderChat}
          empty={{
            icon: 'message-text-outline',
            message: t(filter === 'unread' ? 'chats.emptyUnread' : 'chats.empty'),
            actionLabel: t('chats.startChat'),
            onAction: filter === 'unread' ? undefined : onStartChat,
          }}
        />
      )}
      {menuChat && (
        <MenuDialog
          title={menuChat.title}
          items={settings.buildMenuItems(menuChat)}
          onClose={() => setMenuChat(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
});
