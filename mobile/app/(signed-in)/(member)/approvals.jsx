import { REQUEST_VIEWS } from '@daybench/rules/requests/requestSchemas';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestDetail } from '../../../src/components/requests/RequestDetail';
import { RequestRow } from '../../../src/components/requests/RequestRow';
import { ResourceList } from '../../../src/components/ui/ResourceList';
import { Screen } from '../../../src/components/ui/Screen';
import { SegmentedTabs } from '../../../src/components/ui/SegmentedTabs';
import { SplitView } from '../../../src/components/ui/SplitView';
import { useIsWide } from '../../../src/navigation/useIsWide';
import { useRequests } from '../../../src/requests/requestResources';

export default function ApprovalCenterScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [view, setView] = useState('pending');
  const [selectedId, setSelectedId] = useState(null);
  const requests = useRequests(view);
  const openRequest = (id) => (isWide ? setSelectedId(id) : router.push(`/requests/${id}`));

  const list = (
    <>
      <SegmentedTabs
        options={REQUEST_VIEWS.map((value) => ({ value, label: t(`requests.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <ResourceList
        key={view}
        resource={requests}
        renderItem={(request) => (
          <RequestRow
            request={request}
            isSelected={request.id === selectedId}
            onPress={() => openRequest(request.id)}
          />
        )}
        empty={{
          icon: 'clipboard-check-outline',
          message: t(`requests.emptyViews.${view}`),
          actionLabel: t('requests.newLeave'),
          onAction: view === 'submitted' ? () => router.push('/requests/new?type=leave') : undefined,
        }}
      />
    </>
  );

  return (
    <Screen isFullWidth title={t('requests.center')}>
      <SplitView
        list={list}
        detail={selectedId && <RequestDetail key={selectedId} requestId={selectedId} />}
        emptyDetail={{ icon: 'clipboard-text-outline', message: t('requests.chooseOne') }}
      />
    </Screen>
  );
}
