import { shiftSchema } from '@daybench/rules/attendance/attendanceSchemas';
import { useTranslation } from 'react-i18next';
import { ShiftFields } from '../../../../src/components/attendance/ShiftFields';
import { AppText } from '../../../../src/components/ui/AppText';
import { FormContent } from '../../../../src/components/ui/FormContent';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { useEnterpriseForm } from '../../../../src/enterprises/useEnterpriseForm';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function HoursScreen() {
  const { t } = useTranslation();
  const { workStart, workEnd, breakStart, breakEnd, weekdays, timeZone } = useEnterprise();
  const form = useEnterpriseForm({
    schema: shiftSchema,
    defaultValues: { workStart, workEnd, breakStart, breakEnd, weekdays },
  });
  return (
    <Screen title={t('hours.title')}>
      <FormContent form={form} submitLabel={t('common.save')}>
        <Panel>
          <AppText tone="neutral">{t('hours.hint', { timeZone })}</AppText>
          <ShiftFields form={form} />
        </Panel>
      </FormContent>
    </Screen>
  );
}
