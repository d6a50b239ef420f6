import { createAttendeeService } from './attendeeService.js';
import { createAvailabilityService } from './availabilityService.js';
import { createEventMeetingService } from './eventMeetingService.js';
import { createEventNotificationService } from './eventNotificationService.js';
import { registerEventRoutes } from './eventRoutes.js';
import { createEventService } from './eventService.js';
import { createReminderService } from './reminderService.js';
import { registerScheduleRoutes } from './scheduleRoutes.js';
import { createScheduleService } from './scheduleService.js';

export function registerEventArea(context) {
  const { api, services } = context;
  services.events = createEventService(context);
  services.eventAttendees = createAttendeeService(context);
  services.eventNotifications = createEventNotificationService(context);
  services.eventMeetings = createEventMeetingService(context);
  services.eventReminders = createReminderService(context);
  services.schedule = createScheduleService(context);
  services.availability = createAvailabilityService(context);
  registerEventRoutes(api, services);
  registerScheduleRoutes(api, services);
}
