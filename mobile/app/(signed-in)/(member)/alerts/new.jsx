import { ALERT_LEVELS, alertCreateSchema } from '@daybench/rules/alerts/alertSchemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createAlert } from '../../../../src/api/alertApi';
import { DeviceField } from '../../../../src/components/devices/DeviceField';
import { ChoiceChips } from '../../../../src/components/ui/ChoiceChips';
import { FormContent } from '../../../../src/components/ui/FormContent';
import { FormField } from '../../../../src/components/ui/FormField';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { useServerForm } from '../../../../src/data/useServerForm';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function NewAlertScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const { enterpriseId = enterprise.id } = useLocalSearchParams();
  const form = useServerForm({
    schema: alertCreateSchema,
    defaultValues: { device: { name: '' }, level: 'warn', text: '' },
    toInput: (values) => ({ ...values, device: values.device.name }),
    action: (input) => createAlert(enterpriseId, input),
    onSuccess: ({ id }) => router.replace(`/alerts/${id}`),
  });

  return (
    <Screen title={t('alerts.new')}>
      <FormContent form={form} submitLabel={t('alerts.raise')}>
        <Panel>
          <FormField
            form={form}
            name="device"
            component={DeviceField}
            enterpriseId={enterpriseId}
            label={t('alerts.fields.device')}
          />
          <FormField
            form={form}
            name="level"
            component={ChoiceChips}
            label={t('alerts.fields.level')}
            hint={t('alerts.levelHint')}
            options={ALERT_LEVELS.map((value) => ({ value, label: t(`alerts.levels.${value}`) }))}
          />
          <FormField form={form} name="text" label={t('alerts.fields.text')} multiline />
        </Panel>
      </FormContent>
    </Screen>
  );
}
