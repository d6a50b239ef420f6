import { useTranslation } from 'react-i18next';
import { useSendMessage } from '../../chats/useSendMessage';
import { showSuccessToast } from '../../feedback/toasts';
import { SearchDialog } from '../ui/SearchDialog';
import { ChatChoiceList } from './ChatChoiceList';

export function ForwardDialog({ message, onClose }) {
  const { t } = useTranslation();
  const sendMessage = useSendMessage();

  function forwardMessage(chat) {
    const { id: forwardedId, body, attachment } = message;
    sendMessage(chat.id, { forwardedId, body, attachment, isForwarded: true });
    onClose();
    showSuccessToast(t('chats.forwardingTo', { name: chat.title }));
  }

  return (
    <SearchDialog title={t('chats.forward')} onClose={onClose}>
      {(query) => <ChatChoiceList query={query} onChoose={forwardMessage} />}
    </SearchDialog>
  );
}
