import {
  addDaysToDate,
  getZonedDate,
  getZonedInstant,
  MINUTE_MS,
  toEpochMs,
  toIso,
} from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { getNow } from '../../session/serverClock';
import { formatDuration } from '../../tickets/ticketText';
import { useTicketActionForm } from '../../tickets/useTicketActionForm';
import { DateTimeField } from '../schedule/DateTimeField';
import { AppText } from '../ui/AppText';
import { ChoiceChips } from '../ui/ChoiceChips';
import { FormDialog } from '../ui/FormDialog';
import { FormField } from '../ui/FormField';

const DURATIONS_MIN = [30, 60, 120, 240];

function getDefaultValues({ visitStart, visitEnd }, timeZone) {
  if (visitStart)
    return { start: visitStart, durationMin: (toEpochMs(visitEnd) - toEpochMs(visitStart)) / MINUTE_MS };
  const tomorrow = addDaysToDate(getZonedDate(getNow(), timeZone), 1);
  return { start: toIso(getZonedInstant(tomorrow, '09:00', timeZone)), durationMin: 60 };
}

export function VisitDialog(props) {
  const { t } = useTranslation();
  const { viewerTimeZone } = useFormatter();
  const { form, dialogProps } = useTicketActionForm(props, {
    defaultValues: getDefaultValues(props.ticket, viewerTimeZone),
  });
  const durationOptions = DURATIONS_MIN.map((value) => ({
    value,
    label: formatDuration(value * MINUTE_MS, t),
  }));
  return (
    <FormDialog {...dialogProps}>
      <AppText tone="neutral">{t('tickets.hints.setVisit')}</AppText>
      <FormField
        form={form}
        name="start"
        component={DateTimeField}
        label={t('ledger.date')}
        timeLabel={t('tickets.visitTime')}
      />
      <FormField
        form={form}
        name="durationMin"
        component={ChoiceChips}
        label={t('tickets.visitDuration')}
        options={durationOptions}
      />
    </FormDialog>
  );
}
