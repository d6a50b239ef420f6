import { eventCreateSchema } from '@daybench/rules/events/eventSchemas';
import { getZonedDate } from '@daybench/rules/time';
import { SETUP_STEPS } from '@daybench/rules/workbench/workbenchSchemas';
import { SAMPLE_TIME_ZONE } from '../sampleCompanies.js';

// `time` is [working days from today, start, end].
const EVENTS = {
  standUp: {
    owner: 'helene',
    attendees: ['camille', 'lucas', 'wei'],
    title: 'Studio stand-up',
    time: [-5, '09:30', '09:45'],
    repeat: 'weekdays',
    reminderMin: 5,
  },
  review: {
    owner: 'helene',
    attendees: ['lucas', 'amina', 'camille'],
    title: 'Hotel lobby design review',
    place: 'Showroom',
    time: [0, '10:30', '12:00'],
    reminderMin: 10,
  },
  supplierCall: {
    owner: 'wei',
    attendees: ['lucas'],
    title: '供应商样品评审',
    time: [0, '11:30', '12:30'],
    isUnanswered: true,
  },
  lunch: {
    owner: 'camille',
    attendees: ['helene', 'lucas', 'wei', 'amina', 'yating', 'oliver'],
    title: 'Déjeuner d’équipe',
    place: 'Le Bouchon des Filles',
    time: [1, '12:30', '14:00'],
    reminderMin: 30,
    isUnanswered: true,
  },
  siteVisit: {
    owner: 'lucas',
    attendees: ['oliver'],
    title: 'Site survey at the museum',
    time: [4, '14:00', '17:00'],
  },
};

export async function addSampleData({ services, firm, people, getInstant, writeAt }) {
  const getDate = (dayOffset) => getZonedDate(getInstant(dayOffset, '12:00'), SAMPLE_TIME_ZONE);

  function createEvent({ owner, attendees, isUnanswered, ...fields }) {
    const input = eventCreateSchema.parse({ ...fields, attendeeIds: attendees.map((key) => people[key].id) });
    const { id } = services.events.createEvent(people[owner], firm.id, input);
    if (isUnanswered) return id;
    for (const key of attendees) services.eventAttendees.respondToEvent(people[key], id, 'accepted');
    return id;
  }

  const eventIds = {};
  await writeAt(getInstant(-6, '16:00'), () => {
    for (const [key, { time, ...event }] of Object.entries(EVENTS)) {
      const [dayOffset, startTime, endTime] = time;
      eventIds[key] = createEvent({
        ...event,
        start: getInstant(dayOffset, startTime),
        end: getInstant(dayOffset, endTime),
      });
    }
    createEvent({
      owner: 'amina',
      attendees: ['lucas', 'helene'],
      title: 'Lighting trade fair',
      place: 'Eurexpo',
      isAllDay: true,
      startDate: getDate(12),
      endDate: getDate(13),
    });
  });
  await writeAt(getInstant(-1, '17:00'), () =>
    services.eventMeetings.attachMeeting(people.helene, eventIds.standUp, { mode: 'video' }),
  );

  await writeAt(getInstant(-1, '17:05'), () => {
    for (const step of SETUP_STEPS) services.setup.confirmStep(people.camille, firm.id, step);
  });

  return [
    { name: 'workbench-setup', person: 'sophie', path: '/', expectedText: 'Set up your enterprise' },
    { name: 'schedule-month', person: 'lucas', path: '/schedule', expectedText: EVENTS.review.title },
    { name: 'schedule-day', person: 'lucas', path: '/schedule?view=day', expectedText: EVENTS.review.title },
    {
      name: 'schedule-all-day',
      person: 'lucas',
      path: `/schedule?view=day&date=${getDate(12)}`,
      expectedText: 'Lighting trade fair',
    },
    { name: 'schedule-event-new', person: 'lucas', path: '/events/new', expectedText: 'Attendees' },
    {
      name: 'schedule-event',
      person: 'helene',
      path: `/events/${eventIds.standUp}`,
      expectedText: 'Start group chat',
    },
    {
      name: 'schedule-invitation',
      person: 'lucas',
      path: `/events/${eventIds.lunch}`,
      expectedText: 'Accept',
    },
    {
      name: 'schedule-event-edit',
      person: 'helene',
      path: `/events/${eventIds.review}/edit`,
      expectedText: 'Amina Diallo',
    },
  ];
}
