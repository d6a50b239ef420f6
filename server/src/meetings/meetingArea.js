import { createBookingService } from './bookingService.js';
import { createCallService } from './callService.js';
import { registerMeetingHooks } from './meetingHooks.js';
import { registerCallFrames, registerMeetingRoutes } from './meetingRoutes.js';
import { createMeetingService } from './meetingService.js';
import { createRingService } from './ringService.js';
import { createSeatService } from './seatService.js';

export function registerMeetingArea(context) {
  const { api, realtime, services } = context;
  services.meetings = { ...createMeetingService(context), ...createBookingService(context) };
  services.meetingSeats = createSeatService(context);
  services.meetingRings = createRingService(context);
  services.calls = createCallService(context);
  registerMeetingHooks(context);
  registerMeetingRoutes(api, services);
  registerCallFrames(realtime, services);
}
