import { openPrefilledForm } from '../navigation/openPrefilledForm';

/** Opens the ticket form with `{ device, deviceId, problem, mode, stationId, stationName }`. Each may be missing. */
export function openTicketForm(prefill) {
  openPrefilledForm('/tickets/new', prefill);
}
