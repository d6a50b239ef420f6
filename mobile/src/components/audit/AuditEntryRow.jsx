import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';

const APPEARANCES = [
  {
    actionPattern: /(Removed|Deleted|Revoked|Disabled|Voided|Rejected|Cancelled|Ended)$/,
    icon: 'minus',
    tone: 'error',
  },
  { actionPattern: /(Created|Sent|Imported|Readmitted|Appointed|Recorded)$/, icon: 'plus', tone: 'success' },
  { actionPattern: /(Approved|Reimbursed)$/, icon: 'check', tone: 'success' },
  { actionPattern: /Exported$/, icon: 'download-outline', tone: 'warning' },
];
const DEFAULT_APPEARANCE = { icon: 'pencil-outline', tone: 'primary' };

export function AuditEntryRow({ entry }) {
  const { formatInstant } = useFormatter();
  const { icon, tone } =
    APPEARANCES.find(({ actionPattern }) => actionPattern.test(entry.action)) ?? DEFAULT_APPEARANCE;
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size={32} />
      <View style={styles.texts}>
        <AppText variant="titleSmall">{[entry.text, entry.subject].filter(Boolean).join(' · ')}</AppText>
        {entry.detailTexts.map((text, index) => (
          <AppText key={index}>{text}</AppText>
        ))}
        <AppText variant="bodySmall" tone="neutral">
          {`${entry.actorName} · ${formatInstant(entry.at, 'dateTimeWithYear')}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: SPACING.md, paddingVertical: 12 },
  texts: { flex: 1, gap: 2 },
});
