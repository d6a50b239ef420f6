import { useTranslation } from 'react-i18next';
import { SearchDialog } from '../ui/SearchDialog';
import { SearchResults } from './SearchResults';

export function ConversationSearchDialog({ chatId, onJump, onClose }) {
  const { t } = useTranslation();

  function openHit({ sequence }) {
    onClose();
    onJump({ sequence });
  }

  return (
    <SearchDialog autoFocus title={t('chats.searchThis')} onClose={onClose}>
      {(query) => query !== '' && <SearchResults query={query} chatId={chatId} onOpen={openHit} />}
    </SearchDialog>
  );
}
