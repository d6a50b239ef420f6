import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useMemberSelector } from '../../chats/conversationContext';
import { SPACING } from '../../theme/tokens';
import { NameAvatar } from '../ui/NameAvatar';
import { DaySeparator } from './DaySeparator';
import { MessageCard } from './MessageCard';
import { UnreadSeparator } from './UnreadSeparator';

const AVATAR_SIZE = 32;

/** Takes the props that buildTimelineRows gives. */
export const MessageRow = memo(function MessageRow({ startsDay, startsUnread, isHighlighted, ...cardProps }) {
  const { message, isOwn, isGroup, startsSeries } = cardProps;
  const { colors } = useTheme();
  const avatarUrl = useMemberSelector(
    (members) => members.find(({ userId }) => userId === message.senderId)?.avatarUrl,
  );
  return (
    <View>
      {startsDay && <DaySeparator instant={message.sentAt} />}
      {startsUnread && <UnreadSeparator />}
      <View
        style={[
          styles.row,
          isOwn && styles.ownRow,
          startsSeries && styles.seriesStart,
          isHighlighted && { backgroundColor: colors.strongBorder },
        ]}
      >
        {isGroup && !isOwn && (
          <View style={styles.avatar}>
            {startsSeries && (
              <NameAvatar name={message.senderName} avatarUrl={avatarUrl} size={AVATAR_SIZE} />
            )}
          </View>
        )}
        <MessageCard {...cardProps} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: 12, paddingVertical: 2 },
  ownRow: { justifyContent: 'flex-end' },
  seriesStart: { marginTop: SPACING.xs },
  avatar: { width: AVATAR_SIZE },
});
