import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { AdjustmentDialog } from './AdjustmentDialog';

export function AdjustmentPanel({ userId, year, adjustments }) {
  const { t } = useTranslation();
  const { formatInstant, formatNumber } = useFormatter();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Panel isList title={t('allowances.adjustments', { year })}>
        {adjustments.map(({ id, subtype, days, reason, actorName, at }) => (
          <ListRow
            key={id}
            title={reason}
            subtitle={[t(`leaveTypes.${subtype}`), actorName, formatInstant(at, 'dateWithYear')].join(' · ')}
            trailing={
              <AppText variant="titleMedium" tone={days > 0 ? 'success' : 'error'}>
                {(days > 0 ? '+' : '−') + formatNumber(Math.abs(days))}
              </AppText>
            }
          />
        ))}
        <ListRow
          icon="plus"
          tone="primary"
          title={t('allowances.addAdjustment')}
          trailing={null}
          onPress={() => setIsAdding(true)}
        />
      </Panel>
      {isAdding && <AdjustmentDialog userId={userId} year={year} onClose={() => setIsAdding(false)} />}
    </>
  );
}
