import { HELP_CATEGORIES } from '@daybench/rules/help/helpSchemas';
import { useTranslation } from 'react-i18next';
import { DEVICE_ICONS } from '../../devices/deviceIcons';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { StepContent } from './StepContent';

export function CategoryStep({ category: previousCategory, onChange, onNext }) {
  const { t } = useTranslation();

  function selectCategory(category) {
    if (category !== previousCategory) onChange({ category, articles: [], answers: {} });
    onNext();
  }

  return (
    <StepContent title={t('diagnosis.categoryTitle')} hint={t('diagnosis.categoryHint')}>
      <Panel isList>
        {HELP_CATEGORIES.map((category) => (
          <ListRow
            key={category}
            title={t(`helpCategories.${category}`)}
            leading={<IconTile icon={DEVICE_ICONS[category]} />}
            onPress={() => selectCategory(category)}
          />
        ))}
      </Panel>
    </StepContent>
  );
}
