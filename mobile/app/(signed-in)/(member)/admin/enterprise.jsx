import { enterpriseUpdateSchema } from '@daybench/rules/enterprises/enterpriseSchemas';
import { useTranslation } from 'react-i18next';
import { closeEnterprise } from '../../../../src/api/enterpriseApi';
import { RegionalOptionField } from '../../../../src/components/enterprises/RegionalOptionField';
import { ActionButton } from '../../../../src/components/ui/ActionButton';
import { AppText } from '../../../../src/components/ui/AppText';
import { DetailItem } from '../../../../src/components/ui/DetailItem';
import { FormContent } from '../../../../src/components/ui/FormContent';
import { FormField } from '../../../../src/components/ui/FormField';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { useConfirmedSubmit } from '../../../../src/data/useConfirmedSubmit';
import { useEnterpriseForm } from '../../../../src/enterprises/useEnterpriseForm';
import { refreshAccount } from '../../../../src/session/accountActions';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function EnterpriseDetailsScreen() {
  const { t } = useTranslation();
  const { id, name, industry, timeZone, currency, memberCount } = useEnterprise();
  const form = useEnterpriseForm({
    schema: enterpriseUpdateSchema,
    defaultValues: { name, industry, currency },
  });
  const closing = useConfirmedSubmit(() => closeEnterprise(id), { onSuccess: refreshAccount });
  const question = {
    title: t('enterprises.close'),
    message: t('enterprises.closeWarning', { name }),
    confirmLabel: t('enterprises.close'),
  };

  return (
    <Screen title={t('enterprises.details')}>
      <FormContent form={form} submitLabel={t('common.save')}>
        <Panel>
          <FormField form={form} name="name" label={t('enterprises.name')} />
          <FormField form={form} name="industry" label={t('enterprises.industry')} />
          <FormField
            form={form}
            name="currency"
            label={t('enterprises.currency')}
            hint={t('enterprises.currencyChangeHint')}
            component={RegionalOptionField}
            kind="currency"
          />
          <DetailItem label={t('enterprises.timeZone')} value={timeZone} />
        </Panel>
        <Panel>
          <AppText tone="neutral">{t('enterprises.closeHint')}</AppText>
          <SubmitError submission={closing} />
          <ActionButton
            variant="secondary"
            isDestructive
            label={t('enterprises.close')}
            disabled={memberCount > 1}
            isBusy={closing.isSubmitting}
            onPress={() => closing.confirm(question)}
          />
        </Panel>
      </FormContent>
    </Screen>
  );
}
