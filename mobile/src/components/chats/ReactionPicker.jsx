import { REACTION_EMOJIS } from '@daybench/rules/chats/messageSchemas';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useCurrentUser } from '../../session/sessionStore';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { ReactionIcon } from './ReactionIcon';

/** The reactions to choose from, and who has given each so far. */
export function ReactionPicker({ message: { reactions = {} }, members, onChoose }) {
  const { colors, tones } = useTheme();
  const user = useCurrentUser();

  function renderChoice(emoji) {
    const isChosen = Boolean(reactions[emoji]?.includes(user.id));
    return (
      <Touchable
        key={emoji}
        role="checkbox"
        aria-label={emoji}
        aria-checked={isChosen}
        onPress={() => onChoose(emoji)}
        style={[styles.choice, { backgroundColor: isChosen ? tones.primary.tint : colors.mutedPanel }]}
      >
        <ReactionIcon emoji={emoji} size={24} />
      </Touchable>
    );
  }

  function renderNames([emoji, userIds]) {
    const names = members.filter(({ userId }) => userIds.includes(userId)).map(({ name }) => name);
    return (
      <View key={emoji} style={styles.reactors}>
        <ReactionIcon emoji={emoji} size={16} />
        <AppText tone="neutral" numberOfLines={3} style={styles.names}>
          {names.join(', ')}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.choices}>{REACTION_EMOJIS.map(renderChoice)}</View>
      {Object.entries(reactions).map(renderNames)}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: 12, paddingBottom: SPACING.sm, gap: SPACING.sm },
  reactors: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  names: { flex: 1 },
  choices: { flexDirection: 'row', justifyContent: 'space-between' },
  choice: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
