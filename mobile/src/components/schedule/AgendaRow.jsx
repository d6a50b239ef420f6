import { toEpochMs } from '@daybench/rules/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getEntryAppearance, getEntryTitle } from '../../schedule/entryAppearance';
import { useEntryTimeFormatter } from '../../schedule/useEntryTimeFormatter';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { StatusTag } from '../ui/StatusTag';

const STATE_TONES = { pending: 'warning', declined: 'neutral', ongoing: 'success' };

function getEntryState(entry, now) {
  if (entry.response === 'pending' || entry.response === 'declined') return entry.response;
  return !entry.isAllDay && toEpochMs(entry.start) <= now && now < toEpochMs(entry.end) ? 'ongoing' : null;
}

export function AgendaRow({ entry, date, now }) {
  const { t } = useTranslation();
  const formatEntryTime = useEntryTimeFormatter();
  const { icon, tone } = getEntryAppearance(entry);
  const state = getEntryState(entry, now);
  const chip = state && (
    <View>
      <StatusTag tone={STATE_TONES[state]} label={t(`schedule.states.${state}`)} />
    </View>
  );
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      title={getEntryTitle(entry, t)}
      subtitle={[formatEntryTime(entry, date), entry.place].filter(Boolean).join(' · ')}
      trailing={chip}
      onPress={entry.path && (() => router.push(entry.path))}
    />
  );
}
