import { truncateText } from '@daybench/rules/truncateText';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { Row } from '../ui/Row';
import { StatusTag } from '../ui/StatusTag';

const MAX_PREVIEW_LENGTH = 90;
const STATUS_TONES = {
  bot: 'primary',
  queued: 'warning',
  agent: 'success',
  ticket: 'secondary',
  ended: 'neutral',
};

/** At the provider's desk (`isAtDesk`), the row leads with who is asking. */
export function HelpChatRow({ chat, isAtDesk, ...rowProps }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const status = chat.ticketId ? 'ticket' : chat.status;
  const question = truncateText(
    chat.question?.replace(/\s+/g, ' ') ?? t('help.noQuestion'),
    MAX_PREVIEW_LENGTH,
  );
  return (
    <ListRow
      title={isAtDesk ? `${chat.userName} · ${chat.enterpriseName}` : question}
      subtitle={isAtDesk && question}
      leading={isAtDesk && <NameAvatar name={chat.userName} />}
      {...rowProps}
    >
      <Row>
        <StatusTag
          label={t(`help.statuses.${status}`, { name: chat.agentName })}
          tone={STATUS_TONES[status]}
        />
        <AppText variant="bodySmall" tone="neutral">
          {formatInstant(isAtDesk ? chat.handedOffAt : chat.createdAt, 'dateTime')}
        </AppText>
      </Row>
    </ListRow>
  );
}
