import { MINUTE_MS } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { formatTimeSpan } from '../../tickets/ticketText';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { DeskFigureTile } from './DeskFigureTile';
import { StatusBars } from './StatusBars';

export function MetricsContent({ metrics }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const formatMinutes = (minutes) => (minutes === null ? null : formatTimeSpan(minutes * MINUTE_MS, t));
  const formatRating = (rating) => (rating === null ? undefined : `★ ${formatNumber(rating)} / 5`);

  return (
    <>
      <Panel title={t('desk.lastDays', { days: metrics.dayCount })}>
        <Row minItemWidth={130}>
          <DeskFigureTile label={t('desk.timeToQuote')} value={formatMinutes(metrics.medianQuoteMin)} />
          <DeskFigureTile label={t('desk.timeToClose')} value={formatMinutes(metrics.medianCloseMin)} />
          <DeskFigureTile label={t('desk.closedTickets')} value={formatNumber(metrics.closedCount)} />
          <DeskFigureTile
            label={t('desk.ratingCount', { count: metrics.ratingCount })}
            value={formatRating(metrics.averageRating)}
          />
        </Row>
      </Panel>
      <Panel title={t('desk.queueNow')}>
        <StatusBars statusCounts={metrics.statusCounts} />
      </Panel>
      <Panel title={t('desk.money')}>
        <Row minItemWidth={130}>
          <DeskFigureTile label={t('ledger.held')} value={formatMoney(metrics.heldCents, metrics.currency)} />
          <DeskFigureTile
            label={t('desk.earned')}
            value={formatMoney(metrics.earnedCents, metrics.currency)}
          />
        </Row>
      </Panel>
      {metrics.agents.length > 0 && (
        <Panel isList title={t('desk.byAgent', { days: metrics.dayCount })}>
          {metrics.agents.map(({ userId, name, closedCount, medianCloseMin, averageRating }) => (
            <ListRow
              key={userId}
              leading={<NameAvatar name={name} />}
              title={name}
              subtitle={t('desk.agentSummary', {
                count: closedCount,
                duration: formatMinutes(medianCloseMin),
              })}
              value={formatRating(averageRating)}
            />
          ))}
        </Panel>
      )}
    </>
  );
}
