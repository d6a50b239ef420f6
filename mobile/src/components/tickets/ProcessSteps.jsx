import { STANDARD_STATUSES } from '@daybench/rules/tickets/ticketTransitions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const STEP_ICONS = {
  open: 'file-document-edit-outline',
  quoted: 'shield-lock-outline',
  paid: 'calendar-clock-outline',
  in_service: 'wrench-outline',
  awaiting_confirm: 'thumb-up-outline',
  closed: 'flag-checkered',
};
const LAST_INDEX = STANDARD_STATUSES.length - 1;

/** Each step is named for the work that its status waits for. A dispute halts the confirmation step. */
export function ProcessSteps({ status }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const isDisputed = status === 'disputed';
  const currentIndex = STANDARD_STATUSES.indexOf(isDisputed ? 'awaiting_confirm' : status);
  const currentTone = { disputed: 'error', closed: 'success' }[status] ?? 'primary';

  /** The half line beside a marker, on the way to the step at `targetIndex`. */
  function renderLine(targetIndex) {
    const backgroundColor = targetIndex <= currentIndex ? colors.success : colors.strongBorder;
    return (
      <View style={[styles.line, targetIndex > 0 && targetIndex <= LAST_INDEX && { backgroundColor }]} />
    );
  }

  function describeMarker(step, index) {
    if (index < currentIndex) return { icon: 'check', color: colors.success, fill: tones.success.tint };
    if (index > currentIndex)
      return { icon: STEP_ICONS[step], color: colors.secondaryText, fill: tones.neutral.tint };
    const icon = isDisputed ? 'alert-outline' : STEP_ICONS[step];
    return { icon, color: colors.onPrimary, fill: tones[currentTone].color };
  }

  function renderStep(step, index) {
    const isCurrent = index === currentIndex;
    const { icon, color, fill } = describeMarker(step, index);
    const name = t(`tickets.steps.${step}`);
    const label = isCurrent ? t('tickets.currentStep', { name }) : name;
    return (
      <View key={step} role="listitem" accessible aria-label={label} style={styles.step}>
        <View style={styles.track}>
          {renderLine(index)}
          <View style={[styles.marker, { backgroundColor: fill }]}>
            <Icon name={icon} color={color} size={16} />
          </View>
          {renderLine(index + 1)}
        </View>
        <AppText
          variant="labelSmall"
          tone={isCurrent ? currentTone : 'neutral'}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {name}
        </AppText>
      </View>
    );
  }

  return (
    <View role="list" style={styles.steps}>
      {STANDARD_STATUSES.map(renderStep)}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginHorizontal: -10 },
  step: { flexGrow: 1, flexShrink: 1, gap: 6 },
  track: { flexDirection: 'row', alignItems: 'center' },
  line: { flexGrow: 1, height: 2 },
  marker: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { textAlign: 'center' },
});
