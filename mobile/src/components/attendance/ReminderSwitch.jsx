import { useTranslation } from 'react-i18next';
import { useReminderSetting } from '../../attendance/useReminderSetting';
import { openAppSettings } from '../../device/systemSettings';
import { confirmAction } from '../../feedback/confirmation';
import { useEnterprise } from '../../session/sessionStore';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';
import { SwitchField } from '../ui/SwitchField';

export function ReminderSwitch() {
  const { t } = useTranslation();
  const { geofence } = useEnterprise();
  const { isEnabled, missingPermission, update } = useReminderSetting();

  async function toggleReminder(shouldEnable) {
    const explanation = {
      title: t('punchReminder.confirmTitle'),
      message: t('punchReminder.confirmMessage'),
      confirmLabel: t('common.continue'),
    };
    if (!shouldEnable || (await confirmAction(explanation))) update.submit(shouldEnable);
  }

  return (
    <Panel>
      <SwitchField
        label={t('punchReminder.switch')}
        value={isEnabled}
        disabled={update.isSubmitting}
        onChange={toggleReminder}
      />
      <SubmitError submission={update} />
      {missingPermission && (
        <Notice
          tone="warning"
          message={t(`punchReminder.missingPermission.${missingPermission}`)}
          actionLabel={t('common.openSettings')}
          onAction={openAppSettings}
        />
      )}
      {!geofence && <Notice message={t('punchReminder.noOffice')} />}
    </Panel>
  );
}
