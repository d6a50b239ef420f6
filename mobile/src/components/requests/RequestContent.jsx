import { useState } from 'react';
import { useMainActions } from '../../requests/useMainActions';
import { ExpenseItemList } from '../expenses/ExpenseItemList';
import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { ScrollContent } from '../ui/ScrollContent';
import { SubmitError } from '../ui/SubmitError';
import { AbsenceList } from './AbsenceList';
import { ApprovalTimeline } from './ApprovalTimeline';
import { DecisionDialog } from './DecisionDialog';
import { ReassignDialog } from './ReassignDialog';
import { RequestActionList } from './RequestActionList';
import { RequestSummary } from './RequestSummary';

export function RequestContent({ request, enterprise, onChanged, onRefresh }) {
  // `{ decision }` opens a DecisionDialog, and `{ step }` a ReassignDialog.
  const [dialog, setDialog] = useState(null);
  const openDecision = (decision) => setDialog({ decision });
  const isAdmin = enterprise.role === 'admin';
  const { buttons, submission } = useMainActions({
    request,
    isAdmin,
    onChanged,
    onReject: () => openDecision('reject'),
  });

  const closeDialog = () => setDialog(null);
  const dialogProps = {
    request,
    onChanged: (changedRequest) => onChanged(changedRequest).then(closeDialog),
    onClose: closeDialog,
  };
  const footer = (buttons.length > 0 || submission.error) && (
    <>
      <SubmitError submission={submission} />
      <Row minItemWidth={130}>
        {buttons.map((button) => (
          <ActionButton key={button.label} {...button} />
        ))}
      </Row>
    </>
  );

  return (
    <ScrollContent footer={footer} onRefresh={onRefresh}>
      <RequestSummary request={request} />
      {request.items && <ExpenseItemList items={request.items} currency={request.currency} />}
      {request.absences && <AbsenceList absences={request.absences} totalCount={request.absenceCount} />}
      {request.status !== 'draft' && (
        <>
          <ApprovalTimeline
            request={request}
            onReassign={isAdmin ? (step) => setDialog({ step }) : undefined}
          />
          <RequestActionList request={request} enterprise={enterprise} onDecide={openDecision} />
        </>
      )}
      {dialog?.decision && <DecisionDialog decision={dialog.decision} {...dialogProps} />}
      {dialog?.step && <ReassignDialog step={dialog.step} enterprise={enterprise} {...dialogProps} />}
    </ScrollContent>
  );
}
