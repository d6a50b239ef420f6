import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { removeGroupMember } from '../../api/conversationApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useCurrentUser } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { IconAction } from '../ui/IconAction';
import { Notice } from '../ui/Notice';
import { SubmitError } from '../ui/SubmitError';
import { GroupActions } from './GroupActions';
import { MemberRow } from './MemberRow';
import { SheetFrame } from './SheetFrame';

export function MembersSheet({ chat, onLeave, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const removal = useConfirmedSubmit((userId) => removeGroupMember(chat.id, userId));
  const followsSource = chat.sourceType !== 'none';
  const ownerId = followsSource ? null : chat.ownerId;

  function confirmRemoval({ userId, name }) {
    const question = {
      title: t('common.removeNamed', { name }),
      message: t('chats.removeMessage'),
      confirmLabel: t('chats.remove'),
    };
    removal.confirm(question, userId);
  }

  function renderMember({ item: member }) {
    if (member.userId === ownerId) return <MemberRow member={member} value={t('chats.owner')} />;
    const removeButton = user.id === ownerId && (
      <IconAction
        icon="account-minus-outline"
        label={t('common.removeNamed', { name: member.name })}
        onPress={() => confirmRemoval(member)}
      />
    );
    return <MemberRow member={member} trailing={removeButton} />;
  }

  return (
    <SheetFrame title={t('chats.memberCount', { count: chat.members.length })} onClose={onClose}>
      {followsSource ? (
        <Notice message={t('chats.membersFollowSource')} style={styles.notice} />
      ) : (
        <GroupActions chat={chat} isOwner={user.id === ownerId} onLeave={onLeave} />
      )}
      <SubmitError submission={removal} style={styles.notice} />
      <BottomSheetFlatList
        data={chat.members}
        keyExtractor={({ userId }) => userId}
        renderItem={renderMember}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.md, marginVertical: SPACING.sm },
});
