import { useTranslation } from 'react-i18next';
import { buildCopyMenuItem } from '../../chats/copyMenuItem';
import { confirmAction } from '../../feedback/confirmation';
import { openPrefilledForm } from '../../navigation/openPrefilledForm';
import { useCurrentUser } from '../../session/sessionStore';
import { MenuDialog } from '../ui/MenuDialog';
import { ReactionPicker } from './ReactionPicker';

const TASK_TITLE_LENGTH = 80;

function openTaskForm(body) {
  const title = [...body.split('\n')[0]].slice(0, TASK_TITLE_LENGTH).join('');
  openPrefilledForm('/tasks/new', { title, description: title === body ? '' : body });
}

export function MessageMenu({ chat, message, onOpenDialog, onReact, onReply, onDelete, onClose }) {
  const { t } = useTranslation();
  const isOwn = message.senderId === useCurrentUser().id;
  const hasText = message.body !== '';

  async function confirmDeletion() {
    const question = { title: t('chats.deleteTitle'), message: t('chats.deleteMessage') };
    if (await confirmAction({ ...question, confirmLabel: t('common.delete'), isDestructive: true }))
      onDelete();
  }

  function chooseReaction(emoji) {
    onClose();
    onReact(emoji);
  }

  const items = [
    chat.canSend && { label: t('chats.reply'), icon: 'reply-outline', onPress: onReply },
    buildCopyMenuItem(message, t),
    { label: t('chats.forward'), icon: 'share-outline', onPress: () => onOpenDialog('forward') },
    hasText && {
      label: t('chats.makeTask'),
      icon: 'checkbox-marked-circle-plus-outline',
      onPress: () => openTaskForm(message.body),
    },
    isOwn && { label: t('chats.readStatus'), icon: 'check-all', onPress: () => onOpenDialog('readers') },
    isOwn &&
      hasText &&
      !message.isForwarded && {
        label: t('common.edit'),
        icon: 'pencil-outline',
        onPress: () => onOpenDialog('edit'),
      },
    isOwn && {
      label: t('common.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <MenuDialog
      title={message.senderName}
      header={<ReactionPicker message={message} members={chat.members} onChoose={chooseReaction} />}
      items={items}
      onClose={onClose}
    />
  );
}
