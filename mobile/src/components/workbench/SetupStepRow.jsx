import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const STEPS = {
  office: { icon: 'map-marker-radius-outline', href: '/admin/office' },
  hours: { icon: 'clock-outline', href: '/admin/hours' },
  people: { icon: 'account-plus-outline', href: '/admin/invite' },
  approvers: { icon: 'account-check-outline', href: '/admin/approvers' },
};

/** The row opens the step's settings. Until the step is done, it also names the default and offers to keep it. */
export function SetupStepRow({ step, isDone, onKeepDefault }) {
  const { t } = useTranslation();
  const { icon, href } = STEPS[step];
  const title = t(`workbench.setup.${step}`);
  const defaultText = t(`workbench.setup.defaults.${step}`);
  const openSettings = () => router.push(href);

  if (isDone) {
    return (
      <ListRow
        aria-label={`${title}, ${t('common.done')}`}
        leading={<Icon name="check-circle" tone="success" size={22} />}
        title={title}
        tone="neutral"
        onPress={openSettings}
      />
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          icon={icon}
          tone="primary"
          title={title}
          subtitle={defaultText}
          trailing={null}
          onPress={openSettings}
        />
      </View>
      <ActionButton
        variant="secondary"
        compact
        label={t('workbench.setup.keep')}
        accessibilityLabel={`${t('workbench.setup.keep')}: ${defaultText}`}
        onPress={onKeepDefault}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  link: { flex: 1 },
});
