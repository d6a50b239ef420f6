import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';

/** One step of Diagnose. `mainAction` holds the props of the footer's main button. */
export function StepContent({ title, hint, mainAction, onPrevious, children }) {
  const { t } = useTranslation();
  const footer = mainAction && (
    <Row minItemWidth={140}>
      <ActionButton variant="secondary" label={t('common.previous')} onPress={onPrevious} />
      <ActionButton {...mainAction} />
    </Row>
  );
  return (
    <ScrollContent footer={footer}>
      <View>
        <AppText role="heading" aria-level={2} variant="titleLarge">
          {title}
        </AppText>
        <AppText tone="neutral">{hint}</AppText>
      </View>
      {children}
    </ScrollContent>
  );
}
