import { listDayEntries } from '@daybench/rules/events/scheduleEntries';
import { toEpochMs } from '@daybench/rules/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { getAgendaKey } from '../../schedule/entryAppearance';
import { useNow } from '../../session/serverClock';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { AgendaRow } from './AgendaRow';

/** Keeps `maxCount` of `entries` in their order. Those that are over are the first to be left out. */
function pickRelevantEntries(entries, maxCount, now) {
  const isOver = (entry) => !entry.isAllDay && toEpochMs(entry.end) <= now;
  const pickedEntries = [
    ...entries.filter((entry) => !isOver(entry)),
    ...entries.filter(isOver).reverse(),
  ].slice(0, maxCount);
  return entries.filter((entry) => pickedEntries.includes(entry));
}

/** Lists those of `entries` that fall on `date`. Past `maxRowCount`, a last row opens the whole day. */
export function AgendaPanel({ title, entries, date, maxRowCount = Infinity }) {
  const { t } = useTranslation();
  const { viewerTimeZone } = useFormatter();
  const now = useNow();
  const dayEntries = listDayEntries(entries, date, viewerTimeZone);
  return (
    <Panel isList title={title} role="region" aria-label={title}>
      {pickRelevantEntries(dayEntries, maxRowCount, now).map((entry) => (
        <AgendaRow key={getAgendaKey(entry)} entry={entry} date={date} now={now} />
      ))}
      {dayEntries.length > maxRowCount && (
        <ListRow
          tone="primary"
          title={t('schedule.showAll', { total: dayEntries.length })}
          onPress={() => router.push(`/schedule?view=day&date=${date}`)}
        />
      )}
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
