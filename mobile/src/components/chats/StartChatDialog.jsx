import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openDirectChat } from '../../api/conversationApi';
import { useSubmit } from '../../data/useSubmit';
import { useCurrentUser, useEnterprise } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { PeopleSearchList } from '../people/PeopleSearchList';
import { AppDialog } from '../ui/AppDialog';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { SubmitError } from '../ui/SubmitError';
import { CreateGroupDialog } from './CreateGroupDialog';

export function StartChatDialog({ onOpen, onClose }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const enterprise = useEnterprise();
  // Null selects friends, whose chats belong to no enterprise.
  const [enterpriseId, setEnterpriseId] = useState(enterprise.id);
  const [isGroup, setIsGroup] = useState(false);
  const opening = useSubmit(openDirectChat, { onSuccess: showChat });

  function showChat(chat) {
    onClose();
    onOpen(chat.id);
  }

  if (isGroup)
    return <CreateGroupDialog enterpriseId={enterpriseId} onCreated={showChat} onClose={onClose} />;
  return (
    <AppDialog isTall title={t('chats.newChat')} onClose={onClose}>
      <SegmentedTabs
        options={[
          { value: enterprise.id, label: t('chats.colleagues') },
          { value: null, label: t('chats.friends') },
        ]}
        value={enterpriseId}
        onChange={setEnterpriseId}
      />
      <ListRow
        title={t('chats.newGroup')}
        leading={<IconTile icon="account-multiple-plus-outline" />}
        onPress={() => setIsGroup(true)}
      />
      <SubmitError submission={opening} style={styles.error} />
      <PeopleSearchList
        key={enterpriseId}
        enterpriseId={enterpriseId}
        excludedIds={[user.id]}
        onToggle={({ userId }) => opening.submit({ enterpriseId, userId })}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
});
