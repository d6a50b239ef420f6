import { REACTION_EMOJIS } from '@daybench/rules/chats/messageSchemas';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useCurrentUser } from '../../session/sessionStore';
import { RADIUS, SIZES, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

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
        aria-checked={isChosen}
        onPress={() => onChoose(emoji)}
        style={[styles.choice, { backgroundColor: isChosen ? tones.primary.tint : colors.mutedPanel }]}
      >
        <AppText variant="headlineSmall" allowFontScaling={false}>
          {emoji}
        </AppText>
      </Touchable>
    );
  }

  function renderNames([emoji, userIds]) {
    const names = members.filter(({ userId }) => userIds.includes(userId)).map(({ name }) => name);
    return <AppText key={emoji} tone="neutral" numberOfLines={3}>{`${emoji} ${names.join(', ')}`}</AppText>;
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
  choices: { flexDirection: 'row', justifyContent: 'space-between' },
  choice: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
