import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMember } from '../../../../src/api/memberApi';
import { PeoplePicker } from '../../../../src/components/people/PeoplePicker';
import { IconAction } from '../../../../src/components/ui/IconAction';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { NameAvatar } from '../../../../src/components/ui/NameAvatar';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { useConfirmedSubmit } from '../../../../src/data/useConfirmedSubmit';
import { useSubmit } from '../../../../src/data/useSubmit';
import { useAgents, useProvider } from '../../../../src/provider/providerResources';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function AgentsScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const provider = useProvider().data?.provider;
  const agents = useAgents();
  const [isPicking, setIsPicking] = useState(false);
  const setRole = (userId, role) => updateMember(enterprise.id, userId, { role });
  const addition = useSubmit((userId) => setRole(userId, 'agent'));
  const removal = useConfirmedSubmit((userId) => setRole(userId, 'member'));
  const failedChange = [addition, removal].find(({ error }) => error);
  const canManage = provider?.id === enterprise.id && provider.role === 'admin';

  function confirmRemoval({ userId, name }) {
    const question = {
      title: t('common.removeNamed', { name }),
      message: t('desk.removeAgentWarning'),
      confirmLabel: t('desk.removeAgent'),
    };
    removal.confirm(question, userId);
  }

  function renderAgent(agent) {
    const { name, avatarUrl, role, activeCount } = agent;
    const removeAction = canManage && role === 'agent' && (
      <IconAction
        icon="account-minus-outline"
        label={t('common.removeNamed', { name })}
        onPress={() => confirmRemoval(agent)}
      />
    );
    return (
      <ListRow
        leading={<NameAvatar name={name} avatarUrl={avatarUrl} />}
        title={name}
        subtitle={`${t(`roles.${role}`)} · ${t('desk.activeCount', { count: activeCount })}`}
        trailing={removeAction}
      />
    );
  }

  return (
    <Screen
      title={t('desk.agents')}
      actions={
        canManage && (
          <IconAction isFilled icon="plus" label={t('desk.addAgent')} onPress={() => setIsPicking(true)} />
        )
      }
    >
      <ResourceList
        resource={agents}
        header={failedChange && <SubmitError submission={failedChange} />}
        getKey={(agent) => agent.userId}
        renderItem={renderAgent}
      />
      {isPicking && (
        <PeoplePicker
          title={t('desk.addAgent')}
          maxCount={1}
          excludedIds={agents.items.map((agent) => agent.userId)}
          onConfirm={([{ userId }]) => addition.submit(userId)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
