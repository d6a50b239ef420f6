import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from './IconAction';
import { MenuDialog } from './MenuDialog';

/** An IconAction that opens an MenuDialog of `items`. It renders nothing when there are none. */
export function MenuButton({ items, label, icon = 'dots-vertical', ...props }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('common.moreActions');
  if (!items.some(Boolean)) return null;
  return (
    <>
      <IconAction icon={icon} label={title} onPress={() => setIsOpen(true)} {...props} />
      {isOpen && <MenuDialog title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
