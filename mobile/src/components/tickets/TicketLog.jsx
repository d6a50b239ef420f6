import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { AttachmentList } from '../files/AttachmentList';
import { Panel } from '../ui/Panel';
import { Timeline } from '../ui/Timeline';

const EVENT_MARKERS = {
  created: { icon: 'plus', tone: 'primary' },
  claimed: { icon: 'account-check-outline' },
  assigned: { icon: 'account-arrow-right-outline' },
  unassigned: { icon: 'account-off-outline' },
  handedOver: { icon: 'account-switch-outline' },
  quoted: { icon: 'file-document-edit-outline', tone: 'primary' },
  paid: { icon: 'shield-lock-outline', tone: 'primary' },
  visitSet: { icon: 'calendar-clock-outline' },
  started: { icon: 'wrench-outline', tone: 'secondary' },
  remoteSessionStarted: { icon: 'monitor-share' },
  noteAdded: { icon: 'note-text-outline' },
  finished: { icon: 'check', tone: 'secondary' },
  confirmed: { icon: 'thumb-up-outline', tone: 'success' },
  timedOut: { icon: 'timer-sand-complete' },
  disputed: { icon: 'alert-outline', tone: 'error' },
  reworkOrdered: { icon: 'restore', tone: 'warning' },
  splitOffered: { icon: 'call-split', tone: 'warning' },
  splitAccepted: { icon: 'handshake-outline', tone: 'success' },
  cancelled: { icon: 'close' },
  enterpriseClosed: { icon: 'close' },
  released: { icon: 'cash-check', tone: 'success' },
  refunded: { icon: 'cash-refund', tone: 'success' },
  split: { icon: 'cash-refund', tone: 'success' },
  rated: { icon: 'star-outline', tone: 'warning' },
};

export function TicketLog({ log }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const entries = log.map(({ sequence, event, text, actor, at, comment, files }) => ({
    ...EVENT_MARKERS[event],
    key: sequence,
    title: text,
    caption: `${actor} · ${formatInstant(at, 'dateTimeWithYear')}`,
    text: comment,
    content: files.length > 0 && <AttachmentList files={files} />,
  }));
  return (
    <Panel title={t('tickets.log')}>
      <Timeline entries={entries.reverse()} />
    </Panel>
  );
}
