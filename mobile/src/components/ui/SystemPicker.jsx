import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getNow } from '../../session/serverClock';
import { ActionButton } from './ActionButton';
import { AppDialog } from './AppDialog';
import { Touchable } from './Touchable';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The pickers take a Date, of which only the wall-clock fields in the device's zone are used. */
function toPickerDate(mode, value) {
  if (!value) return new Date(getNow());
  return parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-15T${value}`);
}

/** Opens the platform's picker when `children` is pressed. `mode` is 'date' or 'time'. */
export function SystemPicker({ mode, label, valueText, value, onChange, children }) {
  const { t, i18n } = useTranslation();
  const { dark, colors } = useTheme();
  const [draftDate, setDraftDate] = useState(null);

  function commitDate(date) {
    setDraftDate(null);
    onChange(lightFormat(date, VALUE_FORMATS[mode]));
  }

  function openPicker() {
    Keyboard.dismiss();
    const initialDate = toPickerDate(mode, value);
    if (Platform.OS !== 'android') return setDraftDate(initialDate);
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      onValueChange: (event, date) => commitDate(date),
    });
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={openPicker}>
        {children}
      </Touchable>
      {draftDate && (
        <AppDialog
          title={label}
          isList
          onClose={() => setDraftDate(null)}
          actions={<ActionButton label={t('common.done')} onPress={() => commitDate(draftDate)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draftDate}
            locale={i18n.language}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(event, date) => setDraftDate(date)}
            style={{ alignSelf: 'center' }}
          />
        </AppDialog>
      )}
    </>
  );
}
