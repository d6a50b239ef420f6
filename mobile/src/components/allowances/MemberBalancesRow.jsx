import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { NameAvatar } from '../ui/NameAvatar';
import { Row } from '../ui/Row';

export function MemberBalancesRow({ member, onPress }) {
  const { t } = useTranslation();
  const { name, avatarUrl, balances } = member;
  return (
    <ListRow
      title={name}
      subtitle={balances.length === 0 && t('allowances.none')}
      leading={<NameAvatar name={name} avatarUrl={avatarUrl} />}
      onPress={onPress}
    >
      {balances.map(({ subtype, remainingDays }) => (
        <Row key={subtype} style={styles.balance}>
          <AppText tone="neutral">{t(`leaveTypes.${subtype}`)}</AppText>
          <AppText variant="titleSmall" tone={remainingDays < 0 ? 'error' : undefined}>
            {t('allowances.remainingShort', { remainingDays })}
          </AppText>
        </Row>
      ))}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  balance: { justifyContent: 'space-between', rowGap: 0 },
});
