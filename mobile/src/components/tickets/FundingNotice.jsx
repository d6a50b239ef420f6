import { useTranslation } from 'react-i18next';
import { setCreditLimit } from '../../api/ledgerApi';
import { useSubmit } from '../../data/useSubmit';
import { useFormatter } from '../../i18n/useFormatter';
import { useFunding } from '../../tickets/ticketResources';
import { Notice } from '../ui/Notice';
import { SubmitError } from '../ui/SubmitError';

/** Says whether the customer can pay `quoteCents`, and lets a provider admin grant the missing credit. */
export function FundingNotice({ ticket, quoteCents, currency }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const funding = useFunding(ticket.id, quoteCents).data;
  const grant = useSubmit((creditLimitCents) => setCreditLimit(ticket.enterpriseId, { creditLimitCents }));

  if (!funding || quoteCents === undefined)
    return <Notice tone="neutral" message={t('tickets.funding.unknown')} />;
  if (funding.canPay) return <Notice tone="success" message={t('tickets.funding.sufficient')} />;
  // The server gives the account's figures to provider admins only.
  if (funding.shortfallCents === undefined)
    return <Notice tone="warning" message={t('tickets.funding.askAdmin')} />;
  return (
    <>
      <Notice
        tone="warning"
        message={t('tickets.funding.shortfall', {
          amount: formatMoney(funding.shortfallCents, currency),
          limit: formatMoney(funding.requiredCreditLimitCents, currency),
        })}
        actionLabel={t('tickets.funding.grant')}
        onAction={() => grant.submit(funding.requiredCreditLimitCents)}
      />
      <SubmitError submission={grant} />
    </>
  );
}
