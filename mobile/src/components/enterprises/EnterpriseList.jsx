import { useTranslation } from 'react-i18next';
import { leaveEnterprise } from '../../api/enterpriseApi';
import { joinDetails } from '../../contacts/directoryEntries';
import { useConfirmedSubmit } from '../../data/useConfirmedSubmit';
import { enterEnterprise } from '../../navigation/navigationActions';
import { refreshAccount } from '../../session/accountActions';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { MenuButton } from '../ui/MenuButton';
import { Panel } from '../ui/Panel';
import { RowWithAction } from '../ui/RowWithAction';
import { StatusTag } from '../ui/StatusTag';
import { SubmitError } from '../ui/SubmitError';

export function EnterpriseList({ enterprises, currentId }) {
  const { t } = useTranslation();
  const leaving = useConfirmedSubmit(leaveEnterprise, { onSuccess: refreshAccount });

  function renderEnterprise({ id, name, role, memberCount }) {
    const label = t('enterprises.leaveNamed', { name });
    const question = {
      title: label,
      message: t('enterprises.leaveWarning'),
      confirmLabel: t('enterprises.leave'),
    };
    const leaveItem = {
      icon: 'exit-to-app',
      label,
      isDestructive: true,
      onPress: () => leaving.confirm(question, id),
    };
    return (
      <RowWithAction key={id} action={<MenuButton items={[leaveItem]} />}>
        <ListRow
          title={name}
          subtitle={joinDetails(t(`roles.${role}`), t('enterprises.memberCount', { count: memberCount }))}
          leading={<IconTile icon="domain" />}
          trailing={null}
          onPress={() => enterEnterprise(id)}
        >
          {id === currentId && <StatusTag label={t('enterprises.current')} tone="primary" />}
        </ListRow>
      </RowWithAction>
    );
  }

  return (
    <>
      <Panel isList>{enterprises.map(renderEnterprise)}</Panel>
      <SubmitError submission={leaving} />
    </>
  );
}
