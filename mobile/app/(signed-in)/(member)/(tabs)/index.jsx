import { useTranslation } from 'react-i18next';
import { InboxButton } from '../../../../src/components/notifications/InboxButton';
import { ResourceView } from '../../../../src/components/ui/ResourceView';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { Greeting } from '../../../../src/components/workbench/Greeting';
import { ModuleTiles } from '../../../../src/components/workbench/ModuleTiles';
import { WorkbenchCards } from '../../../../src/components/workbench/WorkbenchCards';
import { useDayFormatter } from '../../../../src/schedule/useDayFormatter';
import { useEnterprise } from '../../../../src/session/sessionStore';
import { useReloadOnExpiry } from '../../../../src/workbench/useReloadOnExpiry';
import { useWorkbench } from '../../../../src/workbench/useWorkbench';

export default function WorkbenchScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const workbench = useWorkbench();
  const { now, today } = useDayFormatter();
  useReloadOnExpiry(workbench, now);

  return (
    <Screen
      isTab
      isFullWidth
      title={enterprise.name}
      subtitle={t(`roles.${enterprise.role}`)}
      actions={<InboxButton />}
    >
      <ScrollContent onRefresh={workbench.reload}>
        <Greeting today={today} />
        <ResourceView resource={workbench}>
          {(data) => <WorkbenchCards workbench={data} today={today} />}
        </ResourceView>
        {workbench.error && !workbench.data && <ModuleTiles />}
      </ScrollContent>
    </Screen>
  );
}
