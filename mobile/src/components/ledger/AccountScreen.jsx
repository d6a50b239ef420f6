import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../data/useSubmit';
import { useFormatter } from '../../i18n/useFormatter';
import { exportStatement } from '../../ledger/statementExport';
import { useStatement } from '../../ledger/useStatement';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';
import { ResourceList } from '../ui/ResourceList';
import { Screen } from '../ui/Screen';
import { SubmitError } from '../ui/SubmitError';
import { AccountSummary } from './AccountSummary';
import { StatementRow } from './StatementRow';

/** A customer's balances and statement, for its own admins and for the provider's. */
export function AccountScreen({ title, enterpriseId }) {
  const { t } = useTranslation();
  const { viewerTimeZone } = useFormatter();
  const statement = useStatement(enterpriseId);
  const account = statement.data?.account;
  const download = useSubmit(() => exportStatement({ account, timeZone: viewerTimeZone, t }));

  const exportAction = statement.items.length > 0 && (
    <IconAction
      icon="tray-arrow-down"
      label={t('ledger.export')}
      disabled={download.isSubmitting}
      onPress={download.submit}
    />
  );
  const header = account && (
    <>
      <SubmitError submission={download} />
      <AccountSummary account={account} />
      <AppText role="heading" aria-level={2} variant="titleMedium">
        {t('ledger.statement')}
      </AppText>
    </>
  );

  return (
    <Screen title={title} subtitle={account?.name} actions={exportAction}>
      <ResourceList
        resource={statement}
        header={header}
        getKey={(line) => String(line.id)}
        renderItem={(line) => <StatementRow line={line} />}
        empty={{ icon: 'receipt-text-outline', message: t('ledger.emptyStatement') }}
      />
    </Screen>
  );
}
