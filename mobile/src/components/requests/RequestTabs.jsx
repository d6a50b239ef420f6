import { REQUEST_VIEWS } from '@daybench/rules/requests/requestSchemas';
import { REQUEST_TYPES } from '@daybench/rules/requests/requestTypes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequests } from '../../requests/requestResources';
import { useEnterprise } from '../../session/sessionStore';
import { ResourceList } from '../ui/ResourceList';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { SelectField } from '../ui/SelectField';
import { RequestRow } from './RequestRow';

/** The lists of the Approval center. An admin also has the tab of all requests, with a filter by type. */
export function RequestTabs({ initialView, selectedId, onOpen, onCreate }) {
  const { t } = useTranslation();
  const enterprise = useEnterprise();
  const views = REQUEST_VIEWS.filter((view) => view !== 'all' || enterprise.role === 'admin');
  const [view, setView] = useState(views.includes(initialView) ? initialView : 'pending');
  const [type, setType] = useState(null);
  const requests = useRequests(view, view === 'all' ? type : null);

  const viewOptions = views.map((value) => ({
    value,
    label: t(`requests.views.${value}`),
    badgeCount: value === 'pending' ? requests.data?.pendingCount : 0,
  }));
  const typeOptions = [
    { value: null, label: t('requests.allTypes') },
    ...REQUEST_TYPES.map((value) => ({ value, label: t(`requestTypes.${value}`) })),
  ];
  return (
    <>
      <SegmentedTabs options={viewOptions} value={view} onChange={setView} />
      <ResourceList
        key={view}
        resource={requests}
        header={
          view === 'all' && (
            <SelectField
              label={t('requests.requestType')}
              options={typeOptions}
              value={type}
              onChange={setType}
            />
          )
        }
        renderItem={(request) => (
          <RequestRow
            request={request}
            isSelected={request.id === selectedId}
            onPress={() => onOpen(request)}
          />
        )}
        empty={{
          icon: 'clipboard-check-outline',
          message: t(`requests.emptyViews.${view}`),
          actionLabel: t('requests.new'),
          onAction: view === 'submitted' ? onCreate : undefined,
        }}
      />
    </>
  );
}
