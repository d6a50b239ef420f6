import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { describeStatementLine } from '../../ledger/statementText';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowAmount } from './RowAmount';

export function StatementRow({ line }) {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormatter();
  const { kind, amountCents, releasedCents, balanceCents, currency, ticketId } = line;
  const { title, reference } = describeStatementLine(line, t);

  // A release leaves the balance as it is: the account was charged when the money went into escrow.
  const amount =
    kind === 'release' ? (
      <RowAmount
        amount={formatMoney(releasedCents, currency)}
        tone="neutral"
        caption={t('ledger.fromEscrow')}
      />
    ) : (
      <RowAmount
        amount={`${amountCents > 0 ? '+' : ''}${formatMoney(amountCents, currency)}`}
        tone={amountCents > 0 ? 'success' : undefined}
        caption={t('ledger.balanceAfter', { amount: formatMoney(balanceCents, currency) })}
      />
    );

  return (
    <ListRow
      title={title}
      subtitle={reference}
      trailing={amount}
      onPress={ticketId ? () => router.push(`/tickets/${ticketId}`) : undefined}
    >
      <AppText variant="bodySmall" tone="neutral">
        {formatInstant(line.at, 'dateTimeWithYear')}
      </AppText>
    </ListRow>
  );
}
