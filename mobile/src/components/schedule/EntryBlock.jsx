import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getEntryAppearance, getEntryTitle } from '../../schedule/entryAppearance';
import { useEntryTimeFormatter } from '../../schedule/useEntryTimeFormatter';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** An entry in the day view. An unanswered invitation is outlined instead of filled. */
export function EntryBlock({ entry, date, titleLineCount = 1, style }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const formatEntryTime = useEntryTimeFormatter();
  const { tone, textStyle } = getEntryAppearance(entry);
  const isPending = entry.response === 'pending';
  const stateText = (isPending || entry.response === 'declined') && t(`schedule.states.${entry.response}`);
  const Container = entry.path ? Touchable : View;

  return (
    <Container
      onPress={entry.path && (() => router.push(entry.path))}
      style={[
        styles.block,
        isPending && styles.outlined,
        { backgroundColor: isPending ? colors.card : tones[tone].tint, borderColor: tones[tone].color },
        style,
      ]}
    >
      <AppText
        variant="labelLarge"
        numberOfLines={titleLineCount}
        maxFontSizeMultiplier={1.3}
        style={textStyle}
      >
        {getEntryTitle(entry, t)}
      </AppText>
      <AppText variant="bodySmall" tone="neutral" numberOfLines={titleLineCount} maxFontSizeMultiplier={1.3}>
        {[formatEntryTime(entry, date), stateText, entry.place].filter(Boolean).join(' · ')}
      </AppText>
    </Container>
  );
}

const styles = StyleSheet.create({
  block: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: 6,
    borderLeftWidth: 3,
    overflow: 'hidden',
  },
  outlined: { borderWidth: 1 },
});
