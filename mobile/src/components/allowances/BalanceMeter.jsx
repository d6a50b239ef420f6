import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ProportionBar } from '../ui/ProportionBar';
import { Row } from '../ui/Row';

/** What remains of one allowance. With `requestedDays`, it also says what that request would leave. */
export function BalanceMeter({ balance, year, requestedDays = 0 }) {
  const { t } = useTranslation();
  const { subtype, allowedDays, usedDays, pendingDays, remainingDays } = balance;
  const resultingDays = remainingDays - requestedDays;
  const isExceeded = resultingDays < 0;
  const captions = [
    isExceeded && t('allowances.exceeded', { count: -resultingDays }),
    !isExceeded && requestedDays > 0 && t('allowances.afterRequest', { days: resultingDays }),
    requestedDays === 0 && t('allowances.used', { days: usedDays }),
    pendingDays > 0 && t('allowances.pending', { days: pendingDays }),
  ];
  return (
    <View style={styles.meter}>
      <Row style={styles.header}>
        <AppText>{`${t(`leaveTypes.${subtype}`)} ${year}`}</AppText>
        <AppText variant="titleSmall">
          {t('allowances.remaining', { remainingDays, count: allowedDays })}
        </AppText>
      </Row>
      <ProportionBar
        fraction={allowedDays > 0 ? remainingDays / allowedDays : 0}
        tone={isExceeded ? 'error' : 'secondary'}
      />
      <AppText variant="bodySmall" tone={isExceeded ? 'error' : 'neutral'}>
        {captions.filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.xs },
  header: { justifyContent: 'space-between', rowGap: 0 },
});
