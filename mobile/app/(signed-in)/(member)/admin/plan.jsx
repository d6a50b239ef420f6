import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../src/components/ui/ActionButton';
import { AppText } from '../../../../src/components/ui/AppText';
import { Notice } from '../../../../src/components/ui/Notice';
import { Panel } from '../../../../src/components/ui/Panel';
import { ResourceView } from '../../../../src/components/ui/ResourceView';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { StatusTag } from '../../../../src/components/ui/StatusTag';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { useSubmit } from '../../../../src/data/useSubmit';
import { usePlans } from '../../../../src/enterprises/usePlans';
import { useFormatter } from '../../../../src/i18n/useFormatter';
import { useServices } from '../../../../src/services/servicesContext';

export default function PlanScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { formatMoney } = useFormatter();
  const plans = usePlans();
  const purchase = useSubmit((productId) => billing.purchase(productId));
  if (!billing) return <Redirect href="/admin" />;

  function renderPlan({ id, name, description, priceCents, currency, period }) {
    const isCurrent = id === plans.data.productId;
    return (
      <Panel
        key={id}
        title={name}
        action={isCurrent && <StatusTag label={t('plan.current')} tone="success" />}
      >
        <AppText variant="headlineSmall">
          {t(`plan.prices.${period}`, { price: formatMoney(priceCents, currency) })}
        </AppText>
        <AppText tone="neutral">{description}</AppText>
        {!isCurrent && (
          <ActionButton
            label={t('plan.choose', { name })}
            disabled={purchase.isSubmitting}
            onPress={() => purchase.submit(id)}
          />
        )}
      </Panel>
    );
  }

  return (
    <Screen title={t('plan.title')}>
      <ScrollContent onRefresh={plans.reload}>
        <Notice message={t('plan.hint')} />
        <SubmitError submission={purchase} />
        <ResourceView resource={plans}>{({ products }) => products.map(renderPlan)}</ResourceView>
      </ScrollContent>
    </Screen>
  );
}
