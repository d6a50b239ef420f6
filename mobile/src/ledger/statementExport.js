import { getZonedDate } from '@daybench/rules/time';
import { loadAllPages } from '../api/allPages';
import { listStatement } from '../api/ledgerApi';
import { exportWorkbook } from '../exports/exportWorkbook';
import { getNow } from '../session/serverClock';
import { describeStatementLine } from './statementText';

function buildLinesSheet(lines, t) {
  const columns = [
    { header: t('ledger.date'), type: 'dateTime' },
    { header: t('ledger.operation'), type: 'text' },
    { header: t('ledger.reference'), type: 'text' },
    { header: t('ledger.actor'), type: 'text' },
    { header: t('ledger.amount'), type: 'money' },
    { header: t('ledger.balance'), type: 'money' },
    { header: t('ledger.heldChange'), type: 'money' },
    { header: t('ledger.kinds.release'), type: 'money' },
    { header: t('ledger.currency'), type: 'text' },
  ];
  const rows = lines.map((line) => {
    const { title, reference } = describeStatementLine(line, t);
    const { at, actorName, amountCents, balanceCents, heldChangeCents, releasedCents, currency } = line;
    return [
      at,
      title,
      reference,
      actorName,
      amountCents,
      balanceCents,
      heldChangeCents,
      releasedCents,
      currency,
    ];
  });
  return { name: t('ledger.statement'), columns, rows };
}

export async function exportStatement({ account, timeZone, t }) {
  const { items: lines } = await loadAllPages((page) => listStatement(account.enterpriseId, page));
  await exportWorkbook({
    name: `${t('ledger.statement')} ${account.name} ${getZonedDate(getNow(), timeZone)}`,
    sheets: [buildLinesSheet(lines.reverse(), t)],
    timeZone,
  });
}
