import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { describeRequestStatus } from '../../requests/requestText';
import { AttachmentList } from '../files/AttachmentList';
import { DetailItem } from '../ui/DetailItem';
import { Panel } from '../ui/Panel';
import { StatusChip } from '../ui/StatusChip';

export function RequestSummary({ request }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  return (
    <Panel title={`${request.requesterName} · ${t(`leaveTypes.${request.subtype}`)}`}>
      <StatusChip {...describeRequestStatus(request, t)} />
      <DetailItem
        label={t('requests.start')}
        value={formatInstant(request.start, 'longDateTime', request.timeZone)}
      />
      <DetailItem
        label={t('requests.end')}
        value={formatInstant(request.end, 'longDateTime', request.timeZone)}
      />
      <DetailItem label={t('requests.duration')} value={t('common.dayCount', { count: request.days })} />
      <DetailItem label={t('requests.reason')} value={request.reason} />
      {request.files.length > 0 && (
        <DetailItem label={t('files.attachments')}>
          <AttachmentList files={request.files} />
        </DetailItem>
      )}
    </Panel>
  );
}
