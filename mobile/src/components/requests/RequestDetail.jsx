import { useMarkRecordRead } from '../../notifications/useMarkRecordRead';
import { useRequest } from '../../requests/requestResources';
import { useSessionStore } from '../../session/sessionStore';
import { ResourceContent } from '../ui/ResourceContent';
import { RequestContent } from './RequestContent';

export function RequestDetail({ requestId }) {
  const resource = useRequest(requestId);
  useMarkRecordRead(`/requests/${requestId}`);
  // The record's enterprise decides what the user may do, and need not be the selected one.
  const enterprise = useSessionStore((state) =>
    state.enterprises?.find(({ id }) => id === resource.data?.enterpriseId),
  );
  return (
    <ResourceContent resource={resource}>
      {(request) =>
        enterprise && (
          <RequestContent
            request={request}
            enterprise={enterprise}
            onChanged={resource.setData}
            onRefresh={resource.reload}
          />
        )
      }
    </ResourceContent>
  );
}
