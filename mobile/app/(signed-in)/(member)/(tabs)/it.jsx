import { useTranslation } from 'react-i18next';
import { DeskPanel } from '../../../../src/components/provider/DeskPanel';
import { ActiveTicketsPanel } from '../../../../src/components/tickets/ActiveTicketsPanel';
import { GetHelpCard } from '../../../../src/components/tickets/GetHelpCard';
import { ServiceToolsPanel } from '../../../../src/components/tickets/ServiceToolsPanel';
import { Columns } from '../../../../src/components/ui/Columns';
import { ResourceView } from '../../../../src/components/ui/ResourceView';
import { Screen } from '../../../../src/components/ui/Screen';
import { ScrollContent } from '../../../../src/components/ui/ScrollContent';
import { useProvider } from '../../../../src/provider/providerResources';
import { useEnterprise } from '../../../../src/session/sessionStore';
import { useTickets } from '../../../../src/tickets/ticketResources';

export default function ItServiceScreen() {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const providerResource = useProvider();
  const tickets = useTickets('active');
  const provider = providerResource.data?.provider;
  const hasDesk = provider?.id === enterprise.id && Boolean(provider.role);

  return (
    <Screen isTab isFullWidth title={t('tabs.it')}>
      <ScrollContent onRefresh={() => Promise.all([providerResource.reload(), tickets.reload()])}>
        <Columns
          left={
            <>
              {hasDesk && <DeskPanel provider={provider} />}
              <GetHelpCard provider={provider} />
              <ResourceView resource={tickets}>
                {({ items }) => <ActiveTicketsPanel tickets={items} />}
              </ResourceView>
            </>
          }
          right={<ServiceToolsPanel />}
        />
      </ScrollContent>
    </Screen>
  );
}
