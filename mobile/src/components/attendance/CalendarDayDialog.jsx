import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { markCalendarDay, unmarkCalendarDay } from '../../api/workScheduleApi';
import { useSubmit } from '../../data/useSubmit';
import { useFormatter } from '../../i18n/useFormatter';
import { useEnterprise } from '../../session/sessionStore';
import { SPACING } from '../../theme/tokens';
import { AppDialog } from '../ui/AppDialog';
import { Notice } from '../ui/Notice';
import { OptionRow } from '../ui/OptionRow';
import { SubmitError } from '../ui/SubmitError';

const WORKING_BY_OPTION = { usual: undefined, off: false, working: true };

/** `working` is the date's mark on the calendar: true, false, or undefined without one. */
export function CalendarDayDialog({ date, working, isPast, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { id } = useEnterprise();
  const saveMark = (value) =>
    value === undefined ? unmarkCalendarDay(id, date) : markCalendarDay(id, date, value);
  const update = useSubmit(saveMark, { onSuccess: onClose });

  return (
    <AppDialog isList title={formatDate(date, 'longDate')} onClose={onClose}>
      {Object.entries(WORKING_BY_OPTION).map(([option, value]) => (
        <OptionRow
          key={option}
          title={t(`workCalendar.options.${option}`)}
          subtitle={t(`workCalendar.optionHints.${option}`)}
          isChecked={value === working}
          disabled={update.isSubmitting}
          onPress={() => update.submit(value)}
        />
      ))}
      {isPast && <Notice message={t('workCalendar.pastDate')} style={styles.notice} />}
      <SubmitError submission={update} style={styles.notice} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.md, marginVertical: SPACING.sm },
});
