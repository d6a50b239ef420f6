import { enterpriseCreateSchema } from '@daybench/rules/enterprises/enterpriseSchemas';
import { useTranslation } from 'react-i18next';
import { createEnterprise } from '../../../src/api/enterpriseApi';
import { RegionalOptionField } from '../../../src/components/enterprises/RegionalOptionField';
import { FormContent } from '../../../src/components/ui/FormContent';
import { FormField } from '../../../src/components/ui/FormField';
import { Panel } from '../../../src/components/ui/Panel';
import { Screen } from '../../../src/components/ui/Screen';
import { useServerForm } from '../../../src/data/useServerForm';
import { suggestCurrency } from '../../../src/enterprises/enterpriseDefaults';
import { getDeviceTimeZone } from '../../../src/i18n/deviceLocale';
import { enterNewEnterprise } from '../../../src/navigation/navigationActions';

export default function CreateEnterpriseScreen() {
  const { t, i18n } = useTranslation();
  const form = useServerForm({
    schema: enterpriseCreateSchema,
    defaultValues: {
      name: '',
      industry: '',
      timeZone: getDeviceTimeZone(),
      currency: suggestCurrency(i18n.language),
    },
    action: createEnterprise,
    onSuccess: enterNewEnterprise,
  });

  return (
    <Screen title={t('enterprises.create')}>
      <FormContent form={form} submitLabel={t('common.create')}>
        <Panel>
          <FormField form={form} name="name" label={t('enterprises.name')} autoComplete="organization" />
          <FormField
            form={form}
            name="industry"
            label={t('enterprises.industry')}
            hint={t('enterprises.industryHint')}
          />
        </Panel>
        <Panel>
          <FormField
            form={form}
            name="timeZone"
            label={t('enterprises.timeZone')}
            hint={t('enterprises.timeZoneHint')}
            component={RegionalOptionField}
            kind="timeZone"
          />
          <FormField
            form={form}
            name="currency"
            label={t('enterprises.currency')}
            hint={t('enterprises.currencyHint')}
            component={RegionalOptionField}
            kind="currency"
          />
        </Panel>
      </FormContent>
    </Screen>
  );
}
