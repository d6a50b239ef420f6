import { getZonedTime } from '@daybench/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { describePunch } from '../../attendance/punchVerdict';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { StatusTag } from '../ui/StatusTag';

/** One side of a work day: the expected time, and the punch that counts, if any. */
export function PunchSlot({ kind, punch, expectedAt, isMissing, timeZone }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.slot, { backgroundColor: colors.mutedPanel }]}>
      <AppText variant="bodySmall" tone="neutral">
        {[t(`punch.kinds.${kind}`), expectedAt && getZonedTime(expectedAt, timeZone)]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <AppText variant="headlineSmall" tone={punch ? undefined : 'neutral'}>
        {punch ? getZonedTime(punch.at, timeZone) : '--:--'}
      </AppText>
      {punch && <StatusTag {...describePunch(punch, t)} />}
      {punch?.isField && <StatusTag tone="secondary" label={t('punch.field')} />}
      {!punch && isMissing && <StatusTag tone="error" label={t('punch.missing')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, gap: SPACING.xs, padding: 12, borderRadius: RADIUS.control },
});
