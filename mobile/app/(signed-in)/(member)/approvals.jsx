import { REQUEST_TYPES } from '@daybench/rules/requests/requestTypes';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestDetail } from '../../../src/components/requests/RequestDetail';
import { RequestTabs } from '../../../src/components/requests/RequestTabs';
import { IconAction } from '../../../src/components/ui/IconAction';
import { MenuDialog } from '../../../src/components/ui/MenuDialog';
import { Screen } from '../../../src/components/ui/Screen';
import { SplitView } from '../../../src/components/ui/SplitView';
import { useIsWide } from '../../../src/navigation/useIsWide';
import { getNewRequestPath, getPrefilledFormPath } from '../../../src/requests/requestPaths';
import { REQUEST_ICONS } from '../../../src/requests/requestText';

export default function ApprovalCenterScreen() {
  const { t } = useTranslation();
  const { view } = useLocalSearchParams();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState(null);
  const [isChoosingType, setIsChoosingType] = useState(false);
  const openTypeMenu = () => setIsChoosingType(true);
  const typeItems = REQUEST_TYPES.map((type) => ({
    label: t(`requestTypes.${type}`),
    icon: REQUEST_ICONS[type],
    onPress: () => router.push(getNewRequestPath(type)),
  }));

  function openRequest(request) {
    if (request.status === 'draft') router.push(getPrefilledFormPath(request));
    else if (isWide) setSelectedId(request.id);
    else router.push(`/requests/${request.id}`);
  }

  return (
    <Screen
      isFullWidth
      title={t('requests.center')}
      actions={<IconAction isFilled icon="plus" label={t('requests.new')} onPress={openTypeMenu} />}
    >
      <SplitView
        list={
          <RequestTabs
            initialView={view}
            selectedId={selectedId}
            onOpen={openRequest}
            onCreate={openTypeMenu}
          />
        }
        detail={selectedId && <RequestDetail key={selectedId} requestId={selectedId} />}
        emptyDetail={{ icon: 'clipboard-text-outline', message: t('requests.chooseOne') }}
      />
      {isChoosingType && (
        <MenuDialog title={t('requests.new')} items={typeItems} onClose={() => setIsChoosingType(false)} />
      )}
    </Screen>
  );
}
