/** Maps each ledger account that has a paid ticket's money ('customer', 'hold' or 'provider') to its cents. */
export function locateMoney({ paymentStatus, quoteCents, splitRefundCents }) {
  switch (paymentStatus) {
    case 'held':
      return { hold: quoteCents };
    case 'released':
      return { provider: quoteCents };
    case 'refunded':
      return { customer: quoteCents };
    case 'split':
      return { customer: splitRefundCents, provider: quoteCents - splitRefundCents };
    default:
      return {};
  }
}
