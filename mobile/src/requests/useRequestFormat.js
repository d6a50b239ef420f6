import { useFormatter } from '../i18n/useFormatter';
import { getCurrentYear } from './allowanceResources';

/** The `format` parameter of the functions that describe requests. */
export function useRequestFormat() {
  const formatter = useFormatter();
  return { ...formatter, impliedYear: getCurrentYear(formatter.viewerTimeZone) };
}
