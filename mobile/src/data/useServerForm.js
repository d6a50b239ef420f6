import { translateFieldErrors, validateInput } from '@daybench/rules/validation';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CallError } from '../api/httpClient';
import { useSubmit } from './useSubmit';

/**
 * A form checked by the server's own `schema`. Local and server errors appear on the <FormField> of the same path.
 *
 * - `toInput(values)` maps the fields' values to the schema's input.
 * - `action(input)` receives the schema's output, and `onSuccess(result)` its result.
 */
export function useServerForm({ schema, defaultValues, toInput = (values) => values, action, onSuccess }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const [mountedFieldLabels] = useState(() => new Map());

  /** `options` is the argument of `submit`, for a form with more than one submit button. */
  function validateAndSend(options) {
    form.clearErrors();
    const { data, fieldErrors } = validateInput(schema, toInput(form.getValues(), options));
    if (!fieldErrors) return action(data, options);
    const fields = translateFieldErrors(fieldErrors, t);
    throw new CallError({ status: 422, code: 'invalid', message: t('errors.invalid'), fields });
  }

  /** Shows each error on its field, and returns the message for the form as a whole. */
  function showFieldErrors(error) {
    const entries = Object.entries(error.fields ?? {});
    for (const [path, message] of entries) if (mountedFieldLabels.has(path)) form.setError(path, { message });
    if (entries.length === 0) return error.message;
    // The labels are listed because a marked field may be scrolled out of view.
    const labels = [...new Set(entries.map(([path]) => mountedFieldLabels.get(path)).filter(Boolean))];
    const summary = [t('errors.invalid'), labels.join(' · ')].filter(Boolean).join('\n');
    return entries.find(([path]) => !mountedFieldLabels.has(path))?.[1] ?? summary;
  }

  function handleSuccess(result, options) {
    // The saved values become the defaults, so that leaving needs no confirmation.
    form.reset(form.getValues(), { keepValues: true });
    return onSuccess?.(result, options);
  }

  const submission = useSubmit(validateAndSend, { onSuccess: handleSuccess, describeError: showFieldErrors });
  const { control, getValues, setValue, clearErrors, reset, subscribe } = form;
  return { ...submission, control, getValues, setValue, clearErrors, reset, subscribe, mountedFieldLabels };
}
