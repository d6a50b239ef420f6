import { useTranslation } from 'react-i18next';
import { useResource } from '../data/useResource';
import { useServices } from '../services/servicesContext';

async function loadPlans(billing) {
  const [products, { productId }] = await Promise.all([billing.products(), billing.status()]);
  return { products, productId };
}

/** `data` is `{ products, productId }`. Nothing loads in a build without a Billing service. */
export function usePlans() {
  const { billing } = useServices();
  const { language } = useTranslation().i18n;
  return useResource({
    key: ['plans', language],
    load: () => loadPlans(billing),
    isEnabled: Boolean(billing),
  });
}
