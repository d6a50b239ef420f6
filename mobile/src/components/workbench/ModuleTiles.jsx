import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scaleWithText } from '../../theme/fontScale';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Panel } from '../ui/Panel';
import { Touchable } from '../ui/Touchable';

const TILES = [
  { name: 'leave', icon: 'beach', tone: 'secondary', href: '/requests/new?type=leave' },
  { name: 'overtime', icon: 'clock-plus-outline', tone: 'secondary', href: '/requests/new?type=overtime' },
  { name: 'expense', icon: 'receipt-text-outline', tone: 'secondary', href: '/requests/new?type=expense' },
  { name: 'approvals', icon: 'clipboard-check-outline', tone: 'primary', href: '/approvals' },
  { name: 'tasks', icon: 'checkbox-marked-circle-outline', tone: 'success', href: '/tasks' },
  { name: 'schedule', icon: 'calendar-month-outline', tone: 'primary', href: '/schedule' },
  { name: 'meetings', icon: 'video-outline', tone: 'primary', href: '/meetings' },
  { name: 'attendance', icon: 'calendar-account-outline', tone: 'warning', href: '/attendance' },
  { name: 'market', icon: 'storefront-outline', tone: 'warning', href: '/market' },
];

export function ModuleTiles() {
  const { t } = useTranslation();
  return (
    <Panel title={t('workbench.modules')}>
      <View style={styles.grid}>
        {TILES.map(({ name, icon, tone, href }) => (
          <Touchable
            key={name}
            onPress={() => router.push(href)}
            style={[styles.tile, { minWidth: scaleWithText(88) }]}
          >
            <IconTile icon={icon} tone={tone} size={48} />
            <AppText style={styles.label}>{t(`workbench.tiles.${name}`)}</AppText>
          </Touchable>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '33%',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { textAlign: 'center' },
});
