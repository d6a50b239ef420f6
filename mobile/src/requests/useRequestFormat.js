import { useTranslation } from 'react-i18next';
import { useFormatter } from '../i18n/useFormatter';
import { getCurrentYear } from './allowanceResources';

/** The `format` parameter of the functions that describe requests. */
export function useRequestFormat() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return { ...formatter, t, impliedYear: getCurrentYear(formatter.viewerTimeZone) };
}
