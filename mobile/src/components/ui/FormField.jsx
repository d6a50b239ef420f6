import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/**
 * Binds `component`, which takes `value`, `onChange` and `error`, to the field `name` of a useServerForm.
 * `onChange` is called after the form has stored the new value.
 */
export function FormField({ form, name, component: Component = TextField, onChange, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { mountedFieldLabels } = form;

  useEffect(() => {
    mountedFieldLabels.set(name, props.label);
    return () => {
      mountedFieldLabels.delete(name);
    };
  }, [mountedFieldLabels, name, props.label]);

  function handleChange(value) {
    field.onChange(value);
    if (fieldState.error) {
      form.clearErrors(name);
      form.clearError();
    }
    onChange?.(value);
  }

  return (
    <Component value={field.value} onChange={handleChange} error={fieldState.error?.message} {...props} />
  );
}
