import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { Touchable } from './Touchable';

/** A field that shows `text`, and opens `renderDialog({ selectValue, close })` when pressed. */
export function PickerField({ label, hint, error, text, onChange, renderDialog }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  function selectValue(value) {
    close();
    onChange(value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable aria-label={[label, text].filter(Boolean).join(', ')} onPress={() => setIsOpen(true)}>
        <FieldBox
          text={text}
          placeholder={t('common.choose')}
          icon="chevron-down"
          hasError={Boolean(error)}
        />
      </Touchable>
      {isOpen && renderDialog({ selectValue, close })}
    </FieldFrame>
  );
}
