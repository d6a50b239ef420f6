import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { Touchable } from './Touchable';

/** A field that shows `text`, and opens `renderDialog(close)` when pressed. */
export function PickerField({ label, hint, error, text, renderDialog }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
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
      {isOpen && renderDialog(() => setIsOpen(false))}
    </FieldFrame>
  );
}
