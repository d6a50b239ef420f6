import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateMember } from '../../../../src/api/memberApi';
import { PeoplePicker } from '../../../../src/components/people/PeoplePicker';
import { IconAction } from '../../../../src/components/ui/IconAction';
import { ListRow } from '../../../../src/components/ui/ListRow';
import { PersonAvatar } from '../../../../src/components/ui/PersonAvatar';
import { ResourceList } from '../../../../src/components/ui/ResourceList';
import { Screen } from '../../../../src/components/ui/Screen';
import { SubmitError } from '../../../../src/components/ui/SubmitError';
import { useSubmit } from '../../../../src/data/useSubmit';
import { confirmAction } from '../../../../src/feedback/confirmation';
import { useAgents, useProvider } from '../../../../src/provider/providerResources';
import { useEnterprise } from '../../../../src/session/sessionStore';

export default function AgentsScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const provider = useProvider().data?.provider;
  const agents = useAgents();
  const [isPicking, setIsPicking] = useState(false);
  const roleChange = useSubmit(({ userId, role }) => updateMember(enterprise.id, userId, { role }));
  const canManage = provider?.id === enterprise.id && provider.role === 'admin';

  async function confirmRemoval({ userId, name }) {
    const question = {
      title: t('common.removeNamed', { name }),
      message: t('desk.removeAgentWarning'),
      confirmLabel: t('desk.removeAgent'),
      isDestructive: true,
    };
    if (await confirmAction(question)) roleChange.submit({ userId, role: 'member' });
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
        leading={<PersonAvatar name={name} avatarUrl={avatarUrl} />}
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
        header={roleChange.error && <SubmitError submission={roleChange} />}
        getKey={(agent) => agent.userId}
        renderItem={renderAgent}
      />
      {isPicking && (
        <PeoplePicker
          title={t('desk.addAgent')}
          maxCount={1}
          excludedIds={agents.items.map((agent) => agent.userId)}
          onConfirm={([{ userId }]) => roleChange.submit({ userId, role: 'agent' })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
