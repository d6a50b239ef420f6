import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sendTicketAction } from '../../api/serviceTicketApi';
import { useSubmit } from '../../data/useSubmit';
import { useAgents } from '../../provider/providerResources';
import { SPACING } from '../../theme/tokens';
import { AppDialog } from '../ui/AppDialog';
import { NameAvatar } from '../ui/NameAvatar';
import { OptionRow } from '../ui/OptionRow';
import { ResourceContent } from '../ui/ResourceContent';
import { SubmitError } from '../ui/SubmitError';

export function AssignDialog({ ticket, button, onChanged, onClose }) {
  const { t } = useTranslation();
  const agents = useAgents();
  const assignment = useSubmit((agentId) => sendTicketAction(ticket.id, 'assign', { agentId }), {
    onSuccess: (changedTicket) => onChanged(changedTicket).then(onClose),
  });

  function renderAgent({ userId, name, avatarUrl, activeCount }) {
    const isAssigned = userId === ticket.agentId;
    return (
      <OptionRow
        key={userId}
        leading={<NameAvatar name={name} avatarUrl={avatarUrl} />}
        title={name}
        subtitle={t('desk.activeCount', { count: activeCount })}
        isChecked={isAssigned}
        disabled={assignment.isSubmitting}
        onPress={isAssigned ? onClose : () => assignment.submit(userId)}
      />
    );
  }

  return (
    <AppDialog title={button.label} isList onClose={onClose}>
      <SubmitError submission={assignment} style={styles.error} />
      <ResourceContent resource={agents}>
        {({ items }) => items.filter(({ userId }) => userId !== ticket.requesterId).map(renderAgent)}
      </ResourceContent>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.md },
});
