import { AssignDialog } from './AssignDialog';
import { QuoteDialog } from './QuoteDialog';
import { RatingDialog } from './RatingDialog';
import { SplitDialog } from './SplitDialog';
import { TicketReasonDialog } from './TicketReasonDialog';
import { VisitDialog } from './VisitDialog';
import { WorkNoteDialog } from './WorkNoteDialog';

const DIALOGS = {
  assign: AssignDialog,
  quote: QuoteDialog,
  setVisit: VisitDialog,
  addNote: WorkNoteDialog,
  finish: WorkNoteDialog,
  dispute: TicketReasonDialog,
  orderRework: TicketReasonDialog,
  cancel: TicketReasonDialog,
  offerSplit: SplitDialog,
  rate: RatingDialog,
};

export function TicketActionDialog(props) {
  const Dialog = DIALOGS[props.button.action];
  return <Dialog {...props} />;
}
