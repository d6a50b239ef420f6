import { listDayEntries } from '@daybench/rules/events/scheduleEntries';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { getEntryKey } from '../../schedule/entryAppearance';
import { useNow } from '../../session/serverClock';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { AgendaRow } from './AgendaRow';

/** Lists those of `entries` that fall on `date`. */
export function AgendaPanel({ title, entries, date }) {
  const { t } = useTranslation();
  const { viewerTimeZone } = useFormatter();
  const now = useNow();
  const dayEntries = listDayEntries(entries, date, viewerTimeZone);
  return (
    <Panel isList title={title} role="region" aria-label={title}>
      {dayEntries.map((entry) => (
        <AgendaRow key={getEntryKey(entry)} entry={entry} date={date} now={now} />
      ))}
      {dayEntries.length === 0 && (
        <ListRow
          leading={<IconTile icon="calendar-plus" tone="neutral" size={36} />}
          title={t('schedule.empty')}
          subtitle={t('schedule.addEvent')}
          onPress={() => router.push(`/events/new?date=${date}`)}
        />
      )}
    </Panel>
  );
}
