import { MAX_GROUP_MEMBERS } from '@daybench/rules/chats/chatSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addGroupMembers, leaveGroup } from '../../api/conversationApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useSubmit } from '../../data/useSubmit';
import { SPACING } from '../../theme/tokens';
import { PeoplePicker } from '../people/PeoplePicker';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';
import { RenameGroupDialog } from './RenameGroupDialog';

export function GroupActions({ chat, isOwner, onLeave }) {
  const { t } = useTranslation();
  const [dialogName, setDialogName] = useState(null);
  const addition = useSubmit((people) =>
    addGroupMembers(
      chat.id,
      people.map(({ userId }) => userId),
    ),
  );
  const departure = useConfirmedSubmit(leaveGroup, { onSuccess: onLeave });
  const closeDialog = () => setDialogName(null);

  const question = {
    title: t('chats.leave'),
    message: t('chats.leaveMessage'),
    confirmLabel: t('chats.leaveConfirm'),
  };

  return (
    <View style={styles.actions}>
      <Row minItemWidth={150}>
        {isOwner && (
          <ActionButton
            icon="account-plus-outline"
            label={t('common.add')}
            isBusy={addition.isSubmitting}
            onPress={() => setDialogName('add')}
          />
        )}
        {isOwner && (
          <ActionButton
            variant="secondary"
            icon="pencil-outline"
            label={t('chats.rename')}
            onPress={() => setDialogName('rename')}
          />
        )}
        <ActionButton
          isDestructive
          variant="secondary"
          icon="logout"
          label={t('chats.leave')}
          isBusy={departure.isSubmitting}
          onPress={() => departure.confirm(question, chat.id)}
        />
      </Row>
      <SubmitError submission={addition} />
      <SubmitError submission={departure} />
      {dialogName === 'rename' && <RenameGroupDialog chat={chat} onClose={closeDialog} />}
      {dialogName === 'add' && (
        <PeoplePicker
          title={t('people.add')}
          enterpriseId={chat.enterpriseId}
          excludedIds={chat.memberIds}
          maxCount={MAX_GROUP_MEMBERS - chat.members.length}
          onConfirm={(people) => people.length > 0 && addition.submit(people)}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, gap: SPACING.sm },
});
