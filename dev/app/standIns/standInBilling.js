import { i18n } from '@daybench/mobile/src/i18n/i18n';

const PRODUCTS = [
  {
    id: 'monthly',
    priceCents: 2900,
    period: 'month',
    names: { en: 'Monthly', fr: 'Mensuelle', 'zh-Hans': '月付版', 'zh-Hant': '月繳版' },
  },
  {
    id: 'yearly',
    priceCents: 29000,
    period: 'year',
    names: { en: 'Yearly', fr: 'Annuelle', 'zh-Hans': '年付版', 'zh-Hant': '年繳版' },
  },
];
const DESCRIPTIONS = {
  en: 'A sample plan. Nothing is charged.',
  fr: 'Une formule d’exemple. Rien n’est facturé.',
  'zh-Hans': '示例套餐，不会产生费用。',
  'zh-Hant': '範例方案，不會產生費用。',
};

/** A Billing with a fixed catalog, whose purchases always succeed and last until the app reloads. */
export function createStandInBilling() {
  let productId = null;

  return {
    products: async () =>
      PRODUCTS.map(({ names, ...product }) => ({
        ...product,
        currency: 'EUR',
        name: names[i18n.language],
        description: DESCRIPTIONS[i18n.language],
      })),
    purchase: async (id) => {
      productId = id;
    },
    status: async () => ({ productId }),
  };
}
