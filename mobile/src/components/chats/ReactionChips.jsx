import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useConversationContext } from '../../chats/conversationContext';
import { useCurrentUser } from '../../session/sessionStore';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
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
        onPress={() => toggleReaction(message, emoji)}
        style={styles.target}
      >
        <View
          style={[
            styles.chip,
            { backgroundColor: tones.primary.tint, borderColor: isOwn ? colors.primary : 'transparent' },
          ]}
        >
          <ReactionIcon emoji={emoji} size={16} />
          <AppText variant="labelLarge" tone="primary">
            {userIds.length}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return <Row style={styles.chips}>{Object.entries(message.reactions).map(renderChip)}</Row>;
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.xs, rowGap: 0, marginVertical: -6 },
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    backgroundColor: 'transparent',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
