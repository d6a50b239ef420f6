import { splitRecipients } from '@daybench/rules/chats/readStatus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { MemberRow } from './MemberRow';

export function ReadersDialog({ chat, message, onClose }) {
  const { t } = useTranslation();
  const { readers, nonReaders } = splitRecipients(message, chat.members);

  const renderSection = (title, tone, members) => (
    <View role="group" aria-label={title}>
      <AppText variant="titleSmall" tone={tone} style={styles.title}>
        {title}
      </AppText>
      {members.map((member) => (
        <MemberRow key={member.userId} member={member} />
      ))}
    </View>
  );

  return (
    <AppDialog isList title={t('chats.readStatus')} onClose={onClose}>
      {renderSection(t('chats.readBy', { count: readers.length }), 'primary', readers)}
      {nonReaders.length > 0 &&
        renderSection(t('chats.unreadCount', { count: nonReaders.length }), 'neutral', nonReaders)}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
