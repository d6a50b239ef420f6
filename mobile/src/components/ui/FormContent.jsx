import { useDiscardConfirmation } from '../../navigation/useDiscardConfirmation';
import { ActionButton } from './ActionButton';
import { Row } from './Row';
import { ScrollContent } from './ScrollContent';
import { SubmitError } from './SubmitError';

/** The body of a screen that holds one useServerForm: its fields, its error and its submit button. */
export function FormContent({ form, submitLabel, isSubmitDisabled, secondaryAction, children }) {
  useDiscardConfirmation(form);
  const footer = (
    <>
      <SubmitError submission={form} />
      <Row minItemWidth={140}>
        {secondaryAction}
        <ActionButton
          label={submitLabel}
          disabled={isSubmitDisabled}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </Row>
    </>
  );
  return (
    <ScrollContent footer={footer} submitError={form.error}>
      {children}
    </ScrollContent>
  );
}
