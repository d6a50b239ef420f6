import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomTab } from './BottomTab';
import { DESTINATIONS } from './destinations';

export function BottomTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.bar, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {DESTINATIONS.map(({ name, icon, labelKey }) => (
        <BottomTab
          key={name}
          name={name}
          icon={icon}
          label={t(labelKey)}
          isActive={state.routes[state.index].name === name}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
});
