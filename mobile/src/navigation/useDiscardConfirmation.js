import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { confirmDiscard } from '../feedback/confirmation';

const mountedDirtyRefs = new Set();

/** True while any form in the navigation stack has unsaved input. */
export function hasUnsavedInput() {
  return [...mountedDirtyRefs].some((isDirtyRef) => isDirtyRef.current);
}

/** Asks before any way back (header, gesture, Android's button) drops the unsaved input of `form`. */
export function useDiscardConfirmation({ control, subscribe }) {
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
    if (!isDirtyRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
