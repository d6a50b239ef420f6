import { useTranslation } from 'react-i18next';
import { PeriodSwitcher } from '../ui/PeriodSwitcher';

export function YearSwitcher({ year, onChange }) {
  const { t } = useTranslation();
  return (
    <PeriodSwitcher
      title={year}
      previousLabel={t('allowances.previousYear')}
      nextLabel={t('allowances.nextYear')}
      onStep={(step) => onChange(year + step)}
    />
  );
}
