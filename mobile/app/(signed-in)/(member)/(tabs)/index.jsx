import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ClockInCard } from '../../../../src/components/attendance/ClockInCard';
import { NotificationBell } from '../../../../src/components/notifications/NotificationBell';
import { ResourceView } from '../../../../src/components/ui/ResourceView';
import { Row } from '../../../../src/components/ui/Row';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { CountCard } from '../../../../src/components/workbench/CountCard';
import { Greeting } from '../../../../src/components/workbench/Greeting';
import { ModuleTiles } from '../../../../src/components/workbench/ModuleTiles';
import { SetupCard } from '../../../../src/components/workbench/SetupCard';
import { useEnterprise } from '../../../../src/session/sessionStore';
import { useWorkbench } from '../../../../src/workbench/useWorkbench';

export default function WorkbenchScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const workbench = useWorkbench();

  return (
    <Screen
      isTab
      title={enterprise.name}
      subtitle={t(`roles.${enterprise.role}`)}
      actions={<NotificationBell />}
    >
      <ScrollContent onRefresh={workbench.reload}>
        <Greeting />
        <ResourceView resource={workbench}>
          {({ attendance, pendingApprovalCount, openTaskCount }) => (
            <>
              <ClockInCard attendance={attendance} />
              <Row minItemWidth={140}>
                <CountCard
                  icon="clipboard-check-outline"
                  count={pendingApprovalCount}
                  label={t('workbench.pendingApprovals')}
                  onPress={() => router.push('/approvals')}
                />
                <CountCard
                  icon="checkbox-marked-circle-outline"
                  count={openTaskCount}
                  label={t('workbench.openTasks')}
                  onPress={() => router.push('/tasks')}
                />
              </Row>
            </>
          )}
        </ResourceView>
        {enterprise.role === 'admin' && <SetupCard enterprise={enterprise} />}
        <ModuleTiles />
      </ScrollContent>
    </Screen>
  );
}
