import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatOccurrenceTime, formatReminder } from '../../events/eventText';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { StatusTag } from '../ui/StatusTag';

export function EventSummary({ event }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { occurrence, repeat, repeatUntil, reminderMin } = event;
  const { dateText, timeText } = formatOccurrenceTime(occurrence, formatter, t);
  const facts = [
    { icon: 'clock-outline', text: dateText, caption: timeText },
    repeat && {
      icon: 'repeat',
      text: t(`events.repeats.${repeat}`),
      caption:
        repeatUntil && t('events.repeatsUntil', { date: formatter.formatDate(repeatUntil, 'dateWithYear') }),
    },
    occurrence.place && { icon: 'map-marker-outline', text: occurrence.place },
    reminderMin !== null && {
      icon: 'bell-outline',
      text: formatReminder({ reminderMin, isAllDay: occurrence.isAllDay }, t),
    },
  ];

  return (
    <Panel>
      <AppText role="heading" aria-level={2} variant="titleLarge" selectable>
        {occurrence.title}
      </AppText>
      {occurrence.isCancelled && <StatusTag tone="error" label={t('events.cancelled')} />}
      {facts.filter(Boolean).map(({ icon, text, caption }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={22} />
          <View style={styles.texts}>
            <AppText variant="bodyLarge" selectable>
              {text}
            </AppText>
            {Boolean(caption) && <AppText tone="neutral">{caption}</AppText>}
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
});
