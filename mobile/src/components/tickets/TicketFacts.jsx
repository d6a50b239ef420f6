import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { formatVisit } from '../../tickets/ticketText';
import { AttachmentList } from '../files/AttachmentList';
import { DetailItem } from '../ui/DetailItem';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { TicketParty } from './TicketParty';

export function TicketFacts({ ticket, providerName }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const place = [t(`tickets.modes.${ticket.mode}`), ticket.address].filter(Boolean).join(' · ');
  return (
    <Panel>
      <DetailItem label={t('tickets.problem')} value={ticket.problem} />
      {ticket.files.length > 0 && <AttachmentList files={ticket.files} />}
      <DetailItem label={t('tickets.mode')} value={place} />
      {Boolean(ticket.visitStart) && (
        <DetailItem label={t('tickets.visit')} value={formatVisit(ticket, formatInstant)} />
      )}
      {Boolean(ticket.stationName) && <DetailItem label={t('tickets.station')} value={ticket.stationName} />}
      <Row minItemWidth={220}>
        <TicketParty
          name={ticket.requesterName}
          avatarUrl={ticket.requesterAvatarUrl}
          captions={[t('tickets.requester'), ticket.enterpriseName]}
        />
        {Boolean(ticket.agentId) && (
          <TicketParty
            name={ticket.agentName}
            avatarUrl={ticket.agentAvatarUrl}
            captions={[t('tickets.agent'), providerName]}
          />
        )}
      </Row>
    </Panel>
  );
}
