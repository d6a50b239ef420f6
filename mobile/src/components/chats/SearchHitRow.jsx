import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeMessage } from '../../chats/messageText';
import { buildSearchExcerpt } from '../../chats/searchExcerpt';
import { AppText } from '../ui/AppText';
import { ChatRowFrame } from './ChatRowFrame';

export function SearchHitRow({ hit, query, onPress }) {
  const { t } = useTranslation();
  const { before, match, after } = buildSearchExcerpt(describeMessage(hit, t), query);
  return (
    <ChatRowFrame chat={hit.chat} instant={hit.sentAt} onPress={onPress}>
      <AppText tone="neutral" numberOfLines={2} style={styles.excerpt}>
        {t('chats.preview', { name: hit.senderName, text: before })}
        <AppText variant="labelLarge" tone="primary">
          {match}
        </AppText>
        {after}
      </AppText>
    </ChatRowFrame>
  );
}

const styles = StyleSheet.create({
  excerpt: { flex: 1 },
});
