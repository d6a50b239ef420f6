import { useTranslation } from 'react-i18next';
import { useMonitoring } from '../../../../src/alerts/alertResources';
import { updateMonitoring } from '../../../../src/api/alertSetupApi';
import { AlertTokenPanel } from '../../../../src/components/alerts/AlertTokenPanel';
import { HookPanel } from '../../../../src/components/alerts/HookPanel';
import { Panel } from '../../../../src/components/ui/Panel';
import { ResourceContent } from '../../../../src/components/ui/ResourceContent';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { SwitchField } from '../../../../src/components/ui/SwitchField';
import { useSubmit } from '../../../../src/data/useSubmit';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function MonitoringScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const resource = useMonitoring(enterprise.id);
  const change = useSubmit((isProviderAllowed) => updateMonitoring(enterprise.id, { isProviderAllowed }), {
    onSuccess: resource.setData,
  });

  return (
    <Screen title={t('monitoring.title')}>
      <ResourceContent resource={resource}>
        {(monitoring) => (
          <ScrollContent onRefresh={resource.reload}>
            <AlertTokenPanel key={enterprise.id} enterpriseId={enterprise.id} monitoring={monitoring} />
            <HookPanel />
            <Panel>
              <SwitchField
                label={t('monitoring.allowProvider')}
                hint={t('monitoring.allowProviderHint')}
                value={monitoring.isProviderAllowed}
                disabled={change.isSubmitting}
                onChange={change.submit}
              />
              <SubmitError submission={change} />
            </Panel>
          </ScrollContent>
        )}
      </ResourceContent>
    </Screen>
  );
}
