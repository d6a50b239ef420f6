import * as formatting from '@daybench/rules/formatting';
import { getUtcOffsetMinutes } from '@daybench/rules/time';
import { create } from 'zustand';
import { useDeviceStore } from '../device/deviceStore';
import { i18n } from './i18n';

function createFormatter() {
  const locale = i18n.language;
  const viewerTimeZone = useDeviceStore.getState().timeZone;

  /** Returns a suffix such as ' (UTC+8)' when `timeZone` differs from the viewer's at `instant`. */
  function formatZoneSuffix(instant, timeZone) {
    if (timeZone === viewerTimeZone) return '';
    const isSameOffset =
      getUtcOffsetMinutes(instant, timeZone) === getUtcOffsetMinutes(instant, viewerTimeZone);
    return isSameOffset ? '' : ` (${formatting.formatUtcOffset(instant, timeZone)})`;
  }

  return {
    locale,
    viewerTimeZone,
    t: i18n.getFixedT(locale),
    formatZoneSuffix,
    formatInstant: (instant, style, timeZone = viewerTimeZone) =>
      formatting.formatInstant(instant, { locale, style, timeZone }) + formatZoneSuffix(instant, timeZone),
    formatDate: (date, style = 'date') => formatting.formatDate(date, { locale, style }),
    formatNumber: (value) => formatting.formatNumber(value, locale),
    formatMoney: (cents, currency) => formatting.formatMoney(cents, currency, locale),
  };
}

/**
 * Formatting and `t` in the current language. The styles are listed in rules/formatting.js. A list's rows take
 * `t` from here, because useTranslation copies the i18next instance for each component that calls it.
 */
export const useFormatter = create(createFormatter);

i18n.on('languageChanged', () => useFormatter.setState(createFormatter()));
useDeviceStore.subscribe(({ timeZone }, previous) => {
  if (timeZone !== previous.timeZone) useFormatter.setState(createFormatter());
});
