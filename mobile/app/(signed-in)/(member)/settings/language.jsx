import { LOCALES } from '@daybench/rules/locales';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '../../../../src/components/ui/OptionRow';
import { Panel } from '../../../../src/components/ui/Panel';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { LANGUAGE_NAMES } from '../../../../src/i18n/i18n';
import { chooseLocale } from '../../../../src/session/accountActions';

export default function LanguageScreen() {
  const { t, i18n } = useTranslation();
  return (
    <Screen title={t('me.language')}>
      <ScrollContent>
        <Panel isList role="radiogroup">
          {LOCALES.map((locale) => (
            <OptionRow
              key={locale}
              title={LANGUAGE_NAMES[locale]}
              isChecked={locale === i18n.language}
              onPress={() => chooseLocale(locale)}
            />
          ))}
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
