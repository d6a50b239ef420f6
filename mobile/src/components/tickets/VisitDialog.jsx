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
import { useTicketActionForm } from '../../tickets/useTicketActionForm';
import { StartDurationFields } from '../schedule/StartDurationFields';
import { AppText } from '../ui/AppText';
import { FormDialog } from '../ui/FormDialog';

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

  return (
    <FormDialog {...dialogProps}>
      <AppText tone="neutral">{t('tickets.hints.setVisit')}</AppText>
      <StartDurationFields form={form} durationsMin={DURATIONS_MIN} />
    </FormDialog>
  );
}
