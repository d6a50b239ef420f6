import { MAX_STAFFED_PERIOD_COUNT } from '@daybench/rules/provider/providerSchemas';
import { Fragment } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { WeekdaysField } from '../attendance/WeekdaysField';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FormField } from '../ui/FormField';
import { IconAction } from '../ui/IconAction';
import { Notice } from '../ui/Notice';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { TimeField } from '../ui/TimeField';

const NEW_PERIOD = { weekdays: [1, 2, 3, 4, 5], start: '09:00', end: '18:00' };

export function StaffedHoursPanel({ form, timeZone }) {
  const { t } = useTranslation();
  const { fields: periods, append, remove } = useFieldArray({ control: form.control, name: 'staffedHours' });

  return (
    <Panel title={t('desk.staffedHours')}>
      <AppText tone="neutral">{t('desk.staffedHoursHint', { timeZone })}</AppText>
      {periods.length === 0 && <Notice tone="warning" message={t('desk.unstaffed')} />}
      {periods.map((period, index) => (
        <Fragment key={period.id}>
          <FormField
            form={form}
            name={`staffedHours.${index}.weekdays`}
            component={WeekdaysField}
            label={t('desk.days')}
          />
          <View style={styles.period}>
            <Row minItemWidth={100} style={styles.times}>
              <FormField
                form={form}
                name={`staffedHours.${index}.start`}
                component={TimeField}
                label={t('desk.from')}
              />
              <FormField
                form={form}
                name={`staffedHours.${index}.end`}
                component={TimeField}
                label={t('desk.until')}
              />
            </Row>
            <IconAction
              icon="trash-can-outline"
              label={t('desk.removePeriod')}
              onPress={() => remove(index)}
            />
          </View>
          <Divider />
        </Fragment>
      ))}
      {periods.length < MAX_STAFFED_PERIOD_COUNT && (
        <ActionButton
          variant="secondary"
          icon="plus"
          label={t('desk.addPeriod')}
          onPress={() => append(NEW_PERIOD)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: 'row', alignItems: 'flex-end' },
  times: { flex: 1 },
});
