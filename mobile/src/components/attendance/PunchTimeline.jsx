import { useTranslation } from 'react-i18next';
import { describePunch } from '../../attendance/punchVerdict';
import { formatDistance } from '../../i18n/formatDistance';
import { useFormatter } from '../../i18n/useFormatter';
import { Timeline } from '../ui/Timeline';

const KIND_ICONS = { in: 'login', out: 'logout' };

function describeOrigin({ requestId, inFence, isField, distanceM, lat, lng }, t) {
  if (requestId) return t('attendance.addedByCorrection');
  if (inFence) return t('attendance.atOffice');
  if (!isField) return t('punch.noOffice');
  const distance = formatDistance(distanceM, t);
  return t('attendance.fieldPosition', { distance, coordinates: `${lat.toFixed(5)}, ${lng.toFixed(5)}` });
}

/** Every punch of `day`, and its missing side. Only the two punches that count are coloured. */
export function PunchTimeline({ day, timeZone }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const formatTitle = (kind, text) => `${t(`punch.kinds.${kind}`)} · ${text}`;

  const punchEntries = day.punches.map((punch) => ({
    key: punch.id,
    icon: KIND_ICONS[punch.kind],
    tone: punch.isCounted ? describePunch(punch, t).tone : 'neutral',
    title: formatTitle(punch.kind, formatInstant(punch.at, 'time', timeZone)),
    caption: describeOrigin(punch, t),
    text: punch.note,
  }));
  const listMissingEntries = (kind) =>
    day.missingKind === kind
      ? [{ key: kind, icon: KIND_ICONS[kind], tone: 'error', title: formatTitle(kind, t('punch.missing')) }]
      : [];

  return <Timeline entries={[...listMissingEntries('in'), ...punchEntries, ...listMissingEntries('out')]} />;
}
