import { MAX_RATING } from '@daybench/rules/tickets/ticketSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { FieldFrame } from '../ui/FieldFrame';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function RatingField({ label, error, value, onChange }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            aria-label={t('tickets.starCount', { count: rating })}
            onPress={() => onChange(rating)}
            style={styles.star}
          >
            <Icon
              name={rating <= value ? 'star' : 'star-outline'}
              tone={rating <= value ? 'primary' : 'neutral'}
              size={36}
            />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: 6, borderRadius: RADIUS.pill },
});
