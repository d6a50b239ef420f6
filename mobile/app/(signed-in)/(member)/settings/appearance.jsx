import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../../src/components/ui/OptionRow';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { usePreferenceStore } from '../../../../src/session/preferenceStore';

const APPEARANCES = ['system', 'light', 'dark'];

export default function AppearanceScreen() {
  const { t } = useTranslation();
  const currentAppearance = usePreferenceStore((state) => state.appearance);
  return (
    <Screen title={t('me.appearance')}>
      <ScrollContent>
        <Panel isList role="radiogroup">
          {APPEARANCES.map((appearance) => (
            <OptionRow
              key={appearance}
              title={t(`me.appearances.${appearance}`)}
              isChecked={appearance === currentAppearance}
              onPress={() => usePreferenceStore.setState({ appearance })}
            />
          ))}
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
