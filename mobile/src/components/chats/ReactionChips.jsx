import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useConversationContext } from '../../chats/conversationContext';
import { useCurrentUser } from '../../session/sessionStore';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { ReactionIcon } from './ReactionIcon';

export function ReactionChips({ message }) {
  const { colors, tones } = useTheme();
  const userId = useCurrentUser().id;
  const { toggleReaction } = useConversationContext();

  function renderChip([emoji, userIds]) {
    const isOwn = userIds.includes(userId);
    return (
      <Touchable
        key={emoji}
        role="checkbox"
        aria-label={`${emoji} ${userIds.length}`}
        aria-checked={isOwn}
        hitSlop={SPACING.sm}
        onPress={() => toggleReaction(message, emoji)}
        style={[
          styles.chip,
          { backgroundColor: tones.primary.tint, borderColor: isOwn ? colors.primary : 'transparent' },
        ]}
      >
        <ReactionIcon emoji={emoji} size={16} />
        <AppText variant="labelLarge" tone="primary">
          {userIds.length}
        </AppText>
      </Touchable>
    );
  }

  return <Row style={styles.chips}>{Object.entries(message.reactions).map(renderChip)}</Row>;
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
