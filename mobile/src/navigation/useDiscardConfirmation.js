import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../feedback/confirmation';

const mountedDirtyRefs = new Set();

/** True while any form in the navigation stack has unsaved input. */
export function hasUnsavedInput() {
  return [...mountedDirtyRefs].some((isDirtyRef) => isDirtyRef.current);
}

/** Asks before any way back (header, gesture, Android's button) drops the unsaved input of `form`. */
export function useDiscardConfirmation({ control, subscribe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  // A successful submit navigates before React has rendered the form as clean.
  const isDirtyRef = useRef(false);

  useEffect(() => {
    function recordDirtyState(state) {
      isDirtyRef.current = state.isDirty;
    }
    return subscribe({ formState: { isDirty: true }, callback: recordDirtyState });
  }, [subscribe]);

  useEffect(() => {
    mountedDirtyRefs.add(isDirtyRef);
    return () => mountedDirtyRefs.delete(isDirtyRef);
  }, []);

  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    };
    if (!isDirtyRef.current || (await confirmAction(question))) navigation.dispatch(data.action);
  });
}
