import * as formatting from '@daybench/rules/formatting';
import { getUtcOffsetMinutes } from '@daybench/rules/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceStore } from '../device/deviceStore';

/** Formatting in the current language. The styles are listed in rules/formatting.js. */
export function useFormatter() {
  const locale = useTranslation().i18n.language;
  const viewerTimeZone = useDeviceStore((state) => state.timeZone);

  return useMemo(() => {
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
      formatZoneSuffix,
      formatInstant: (instant, style, timeZone = viewerTimeZone) =>
        formatting.formatInstant(instant, { locale, style, timeZone }) + formatZoneSuffix(instant, timeZone),
      formatDate: (date, style = 'date') => formatting.formatDate(date, { locale, style }),
      formatNumber: (value) => formatting.formatNumber(value, locale),
      formatMoney: (cents, currency) => formatting.formatMoney(cents, currency, locale),
    };
  }, [locale, viewerTimeZone]);
}
