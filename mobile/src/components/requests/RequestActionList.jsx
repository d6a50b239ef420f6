import { canDecideRequest, isVoidable, listPartyIds } from '@daybench/rules/requests/requestActions';
import { openRequestChat } from '../../api/requestApi';
import { useOpenChat } from '../../chats/useOpenChat';
import { useSubmit } from '../../data/useSubmit';
import { printDocument } from '../../exports/printDocument';
import { buildRequestDocument } from '../../requests/requestDocument';
import { useRequestFormat } from '../../requests/useRequestFormat';
import { useCurrentUser } from '../../session/sessionStore';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { SubmitError } from '../ui/SubmitError';

/** The secondary actions on a submitted request. `onDecide(decision)` opens a DecisionDialog. */
export function RequestActionList({ request, enterprise, onDecide }) {
  const format = useRequestFormat();
  const { t } = format;
  const user = useCurrentUser();
  const chatOpening = useOpenChat(openRequestChat);
  const printout = useSubmit(() => printDocument(buildRequestDocument(request, enterprise.name, format)));
  const partyIds = listPartyIds(request);
  return (
    <>
      <SubmitError submission={chatOpening} />
      <SubmitError submission={printout} />
      <Panel isList>
        {partyIds.length > 1 && partyIds.includes(user.id) && (
          <ListRow
            icon="forum-outline"
            title={t('requests.startChat')}
            onPress={() => chatOpening.submit(request.id)}
          />
        )}
        {canDecideRequest(request, user.id) && (
          <ListRow
            icon="comment-check-outline"
            title={t('requests.decisionTitles.approve')}
            onPress={() => onDecide('approve')}
          />
        )}
        <ListRow icon="printer-outline" title={t('requests.print')} onPress={printout.submit} />
        {enterprise.role === 'admin' && isVoidable(request) && (
          <ListRow
            icon="cancel"
            tone="error"
            title={t('requests.decisionTitles.void')}
            onPress={() => onDecide('void')}
          />
        )}
      </Panel>
    </>
  );
}
