import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../data/useSubmit';
import { useFormatter } from '../../i18n/useFormatter';
import { printServiceReport } from '../../tickets/serviceReport';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

/** The ticket's device and report, with the `buttons` of its less frequent actions. */
export function TicketLinks({ ticket, providerName, buttons }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const report = useSubmit(() => printServiceReport({ ticket, providerName, t, formatter }));

  function renderButton({ action, label, icon, isDestructive, onPress }) {
    return (
      <ListRow
        key={action}
        icon={icon}
        title={label}
        tone={isDestructive ? 'error' : undefined}
        trailing={null}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <SubmitError submission={report} />
      <Panel isList>
        {buttons.filter((button) => !button.isDestructive).map(renderButton)}
        {ticket.canSeeDevice && (
          <ListRow
            icon="laptop"
            title={t('tickets.viewDevice')}
            onPress={() => router.push(`/devices/${ticket.deviceId}`)}
          />
        )}
        <ListRow
          icon="printer-outline"
          title={t('tickets.printReport')}
          trailing={null}
          onPress={report.submit}
        />
        {buttons.filter((button) => button.isDestructive).map(renderButton)}
      </Panel>
    </>
  );
}
