import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { IconAction } from '../ui/IconAction';
import { SIZES, SPACING } from '../../theme/tokens';
import { CallClock } from './CallClock';
import { CallPeopleDialog } from './CallPeopleDialog';

export function CallHeader({ meeting, isActive, onMinimize }) {
  const { t } = useTranslation();
  const [isListingPeople, setIsListingPeople] = useState(false);
  return (
    <View style={styles.header}>
      <IconAction
        icon={isActive ? 'chevron-down' : 'arrow-left'}
        label={isActive ? t('call.minimize') : t('common.back')}
        onPress={onMinimize}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="titleMedium" numberOfLines={1}>
          {meeting?.title ?? t('meetings.detail')}
        </AppText>
        {isActive && <CallClock variant="bodySmall" tone="neutral" />}
      </View>
      {isActive && meeting && (
        <>
          <IconAction
            icon="account-multiple-outline"
            label={t('call.people')}
            onPress={() => setIsListingPeople(true)}
          />
          {isListingPeople && (
            <CallPeopleDialog meeting={meeting} onClose={() => setIsListingPeople(false)} />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  titles: { flex: 1 },
});
