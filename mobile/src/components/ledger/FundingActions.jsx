import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { CreditLimitDialog } from './CreditLimitDialog';
import { RecordTransferDialog } from './RecordTransferDialog';

export function FundingActions({ account, defaultLimitCents }) {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <>
      <Row>
        <ActionButton
          label={t('ledger.recordTransfer')}
          onPress={() => setOpenDialog('transfer')}
          style={styles.button}
        />
        <ActionButton
          variant="secondary"
          label={t('ledger.setCreditLimit')}
          onPress={() => setOpenDialog('creditLimit')}
          style={styles.button}
        />
      </Row>
      {openDialog === 'transfer' && <RecordTransferDialog account={account} onClose={closeDialog} />}
      {openDialog === 'creditLimit' && (
        <CreditLimitDialog account={account} defaultLimitCents={defaultLimitCents} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
