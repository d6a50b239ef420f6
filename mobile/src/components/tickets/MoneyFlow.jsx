import { locateMoney } from '@daybench/rules/tickets/ticketMoney';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useFormatter } from '../../i18n/useFormatter';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const ACCOUNT_ICONS = { customer: 'domain', hold: 'shield-lock-outline', provider: 'account-wrench-outline' };

/** The three places where a paid ticket's money can be, with those that hold it highlighted. */
export function MoneyFlow({ ticket }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatMoney } = useFormatter();
  const amounts = locateMoney(ticket);

  function renderAccount([account, icon], index) {
    const hasMoney = account in amounts;
    const tone = hasMoney ? 'primary' : 'neutral';
    return (
      <Fragment key={account}>
        {index > 0 && (
          <View style={styles.arrow}>
            <Icon name="chevron-right" size={16} />
          </View>
        )}
        <View
          accessible
          style={[styles.account, { backgroundColor: hasMoney ? tones.primary.tint : colors.mutedPanel }]}
        >
          <Icon name={icon} tone={tone} />
          <AppText variant="bodySmall" tone={tone} maxFontSizeMultiplier={1.2} style={styles.text}>
            {t(`tickets.accounts.${account}`)}
          </AppText>
          <AppText variant="labelLarge" tone={tone} maxFontSizeMultiplier={1.2} style={styles.text}>
            {hasMoney ? formatMoney(amounts[account], ticket.currency) : '–'}
          </AppText>
        </View>
      </Fragment>
    );
  }

  return <View style={styles.flow}>{Object.entries(ACCOUNT_ICONS).map(renderAccount)}</View>;
}

const styles = StyleSheet.create({
  flow: { flexDirection: 'row' },
  arrow: { alignSelf: 'center' },
  account: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  text: { textAlign: 'center' },
});
