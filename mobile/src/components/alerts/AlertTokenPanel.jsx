import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceAlertToken, revokeAlertToken } from '../../api/alertSetupApi';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { useFormatter } from '../../i18n/useFormatter';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { DetailItem } from '../ui/DetailItem';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';
import { CopyableValue } from './CopyableValue';

export function AlertTokenPanel({ enterpriseId, monitoring: { tokenCreatedAt, tokenUsedAt } }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const [newToken, setNewToken] = useState();
  const change = useConfirmedSubmit((changeToken) => changeToken(enterpriseId), {
    onSuccess: ({ token }) => setNewToken(token),
  });

  function confirmChange(confirmLabel, changeToken) {
    const question = { title: t('monitoring.token'), message: t('monitoring.changeWarning'), confirmLabel };
    change.confirm(question, changeToken);
  }

  return (
    <Panel title={t('monitoring.token')}>
      <AppText tone="neutral">{t('monitoring.tokenHint')}</AppText>
      {newToken && (
        <>
          <CopyableValue value={newToken} copyLabel={t('monitoring.copyToken')} />
          <Notice tone="warning" message={t('monitoring.shownOnce')} />
        </>
      )}
      <SubmitError submission={change} />
      {tokenCreatedAt ? (
        <>
          <Row minItemWidth={130}>
            <DetailItem
              label={t('monitoring.createdAt')}
              value={formatInstant(tokenCreatedAt, 'dateWithYear')}
            />
            <DetailItem
              label={t('monitoring.usedAt')}
              value={tokenUsedAt ? formatInstant(tokenUsedAt, 'dateTime') : t('monitoring.neverUsed')}
            />
          </Row>
          <Row minItemWidth={130}>
            <ActionButton
              variant="secondary"
              label={t('monitoring.replace')}
              onPress={() => confirmChange(t('monitoring.replace'), replaceAlertToken)}
            />
            <ActionButton
              variant="secondary"
              isDestructive
              label={t('monitoring.revoke')}
              onPress={() => confirmChange(t('monitoring.revoke'), revokeAlertToken)}
            />
          </Row>
        </>
      ) : (
        <ActionButton
          label={t('monitoring.create')}
          isBusy={change.isSubmitting}
          onPress={() => change.submit(replaceAlertToken)}
        />
      )}
    </Panel>
  );
}
