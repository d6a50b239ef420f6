import { MAIL_CATEGORIES } from '@daybench/rules/notifications/notificationSchemas';
import { useTranslation } from 'react-i18next';
import { updateMailPreferences } from '../../../../src/api/inboxApi';
import { DeviceNotificationPanel } from '../../../../src/components/notifications/DeviceNotificationPanel';
import { Panel } from '../../../../src/components/ui/Panel';
import { ResourceView } from '../../../../src/components/ui/ResourceView';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { SwitchField } from '../../../../src/components/ui/SwitchField';
import { useSubmit } from '../../../../src/data/useSubmit';
import { useMailPreferences } from '../../../../src/notifications/notificationResources';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const preferences = useMailPreferences();
  const update = useSubmit(updateMailPreferences, {
    onSuccess: preferences.setData,
    getTarget: (changes) => Object.keys(changes)[0],
  });

  return (
    <Screen title={t('notifications.title')}>
      <ScrollContent>
        <DeviceNotificationPanel />
        <Panel title={t('notifications.byMail')}>
          <SubmitError submission={update} />
          <ResourceView resource={preferences}>
            {(isEnabledByCategory) =>
              MAIL_CATEGORIES.map((category) => (
                <SwitchField
                  key={category}
                  label={t(`notifications.categories.${category}`)}
                  value={isEnabledByCategory[category]}
                  onChange={(isEnabled) => update.submit({ [category]: isEnabled })}
                />
              ))
            }
          </ResourceView>
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
