import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ui/ActionButton';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { PeopleSearchList } from './PeopleSearchList';

/**
 * A dialog that calls `onConfirm` with `{ userId, name, avatarUrl }` for each person, in the order picked.
 * With a `maxCount` of 1, picking confirms at once.
 */
export function PeoplePicker({
  title,
  initialPeople = [],
  maxCount = Infinity,
  onConfirm,
  onClose,
  ...listProps
}) {
  const { t } = useTranslation();
  const [people, setPeople] = useState(initialPeople);
  const selectedIds = people.map((person) => person.userId);
  const isSingle = maxCount === 1;

  function confirmPeople(pickedPeople) {
    onClose();
    onConfirm(pickedPeople);
  }

  function togglePerson(person) {
    if (isSingle) confirmPeople([person]);
    else if (selectedIds.includes(person.userId))
      setPeople(people.filter(({ userId }) => userId !== person.userId));
    else setPeople([...people, person]);
  }

  const actions = (
    <>
      <AppText tone="neutral">{t('people.selectedCount', { count: people.length })}</AppText>
      <ActionButton label={t('common.done')} onPress={() => confirmPeople(people)} />
    </>
  );
  return (
    <AppDialog
      title={title}
      isTall
      hasInput={!isSingle}
      actions={isSingle ? null : actions}
      onClose={onClose}
    >
      <PeopleSearchList
        selectedIds={selectedIds}
        isSingle={isSingle}
        isFull={!isSingle && people.length >= maxCount}
        onToggle={togglePerson}
        {...listProps}
      />
    </AppDialog>
  );
}
