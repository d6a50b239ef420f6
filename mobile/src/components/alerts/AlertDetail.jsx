import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { markAlertRead, resolveAlert } from '../../api/alertApi';
import { useSubmit } from '../../data/useSubmit';
import { useFormatter } from '../../i18n/useFormatter';
import { useMarkRecordRead } from '../../notifications/useMarkRecordRead';
import { useEnterprise } from '../../session/sessionStore';
import { openTicketForm } from '../../tickets/openTicketForm';
import { ActionButton } from '../ui/ActionButton';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';
import { SubmitError } from '../ui/SubmitError';
import { AlertSummary } from './AlertSummary';

export function AlertDetail({ alert, onChange, onRefresh }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const { id, device, deviceId, text, at, readAt } = alert;
  const resolution = useSubmit(() => resolveAlert(id), { onSuccess: onChange });
  const reading = useSubmit(() => markAlertRead(id));
  const markRead = useEffectEvent(() => reading.submit());
  const canCreateTicket = alert.enterpriseId === useEnterprise().id;
  const canResolve = alert.canEdit && !alert.resolvedAt;

  useEffect(() => {
    if (!readAt) markRead();
  }, [readAt]);
  useMarkRecordRead(`/alerts/${id}`);

  function createTicket() {
    const problem = t('alerts.ticketProblem', { text, time: formatInstant(at, 'dateTimeWithYear') });
    openTicketForm({ device, deviceId, problem });
  }

  const footer = (canResolve || canCreateTicket) && (
    <Row minItemWidth={140}>
      {canResolve && (
        <ActionButton
          variant="secondary"
          label={t('alerts.resolve')}
          isBusy={resolution.isSubmitting}
          onPress={resolution.submit}
        />
      )}
      {canCreateTicket && <ActionButton label={t('help.createTicket')} onPress={createTicket} />}
    </Row>
  );

  return (
    <ScrollContent footer={footer} onRefresh={onRefresh}>
      <SubmitError submission={resolution} />
      <AlertSummary alert={alert} />
      {alert.hasOpenTicket && <Notice message={t('alerts.hasOpenTicket')} />}
      {deviceId && (
        <Panel isList>
          <ListRow
            icon="devices"
            title={t('alerts.viewDevice')}
            onPress={() => router.push(`/devices/${deviceId}`)}
          />
        </Panel>
      )}
    </ScrollContent>
  );
}
