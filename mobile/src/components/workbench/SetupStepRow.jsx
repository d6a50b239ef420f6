import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { ActionButton } from '../ui/ActionButton';
import { ListRow } from '../ui/ListRow';

const STEPS = {
  office: { icon: 'map-marker-radius-outline', href: '/admin/office', keepLabelKey: 'workbench.setup.skip' },
  hours: { icon: 'clock-outline', href: '/admin/hours' },
  people: { icon: 'account-plus-outline', href: '/admin/invite', keepLabelKey: 'workbench.setup.skip' },
  approvers: { icon: 'account-check-outline', href: '/admin/approvers' },
};

/** The row opens the step's settings. Its button keeps the default that the subtitle names. */
export function SetupStepRow({ step, onKeepDefault }) {
  const { t } = useTranslation();
  const { icon, href, keepLabelKey = 'workbench.setup.keep' } = STEPS[step];
  const title = t(`workbench.setup.${step}`);
  const defaultText = t(`workbench.setup.defaults.${step}`);

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          icon={icon}
          tone="primary"
          title={title}
          subtitle={defaultText}
          trailing={null}
          onPress={() => router.push(href)}
        />
      </View>
      <ActionButton
        variant="secondary"
        label={t(keepLabelKey)}
        accessibilityLabel={`${t(keepLabelKey)}: ${defaultText}`}
        onPress={onKeepDefault}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  link: { flex: 1 },
});
