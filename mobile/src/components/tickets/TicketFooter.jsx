import { StyleSheet } from 'react-native';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { SubmitError } from '../ui/SubmitError';

export function TicketFooter({ buttons, submission }) {
  return (
    <>
      <SubmitError submission={submission} />
      <Row style={styles.buttons}>
        {buttons.map(({ action, label, isDestructive, onPress }, index) => (
          <ActionButton
            key={action}
            label={label}
            variant={index === 0 ? 'primary' : 'secondary'}
            isDestructive={isDestructive}
            disabled={submission.isSubmitting}
            onPress={onPress}
            style={styles.button}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // The main action comes first, and sits on the right as in every form.
  buttons: { flexDirection: 'row-reverse' },
  button: { flexGrow: 1 },
});
