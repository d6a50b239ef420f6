import { useState } from 'react';
import { isRefusal } from '../api/httpClient';
import { showErrorToast } from '../feedback/toasts';
import { refreshAllResources } from './queryClient';

/**
 * Runs the async `action(input)` one call at a time, then reloads the resources on screen.
 * Pass the returned object to <SubmitError>, which shows the failure and offers the retry.
 * Where rows share one submission, `getTarget(input)` names the row, and calls for different rows may overlap.
 */
export function useSubmit(action, { onSuccess, describeError = (error) => error.message, getTarget } = {}) {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState(null);
  // State updates too late to stop a double tap.
  const [runningTargets] = useState(() => new Set());

  async function submit(input) {
    const target = getTarget?.(input);
    if (runningTargets.has(target)) return;
    runningTargets.add(target);
    setIsSubmitting(true);
    setFailure(null);
    try {
      const result = await action(input);
      await onSuccess?.(result, input);
      refreshAllResources();
    } catch (error) {
      setFailure({ error, input, message: describeError(error) });
      if (!isRefusal(error)) showErrorToast(error.message);
      if (error.status === 409) refreshAllResources();
    } finally {
      runningTargets.delete(target);
      setIsSubmitting(runningTargets.size > 0);
    }
  }

  return {
    submit,
    isSubmitting,
    error: failure?.error ?? null,
    errorMessage: failure?.message,
    retry: () => submit(failure?.input),
    clearError: () => setFailure(null),
  };
}
