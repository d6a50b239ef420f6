import { meetingCreateSchema } from '@daybench/rules/meetings/meetingSchemas';
import { MINUTE_MS, toIso } from '@daybench/rules/time';

const START_STEP_MS = 5 * MINUTE_MS;

export async function addSampleData({ services, firm, people, now, getInstant, writeAt }) {
  const { camille, helene, wei, lucas, amina, yating } = people;
  const { meetings, meetingSeats } = services;

  function createMeeting(instant, [host, ...invitees], fields) {
    const input = meetingCreateSchema.parse({ ...fields, inviteeIds: invitees.map(({ id }) => id) });
    return writeAt(instant, () => meetings.createMeeting(host, firm.id, input));
  }

  const reviewers = [camille, helene, amina, yating];
  const review = await createMeeting(getInstant(-5, '09:30'), reviewers, {
    title: 'Quarterly budget review',
    start: getInstant(-2, '14:00'),
    durationMin: 60,
  });
  await writeAt(review.start, () =>
    reviewers.forEach((person) => meetingSeats.joinMeeting(person, review.id)),
  );
  await writeAt(getInstant(-2, '14:52'), () => meetingSeats.leaveMeeting(camille, review.id));

  const missedCall = await createMeeting(getInstant(-1, '11:12'), [amina, camille], {
    title: 'Showroom keys',
    mode: 'voice',
  });
  await writeAt(missedCall.start, () => meetingSeats.joinMeeting(amina, missedCall.id));
  await writeAt(getInstant(-1, '11:13'), () => meetingSeats.leaveMeeting(amina, missedCall.id));

  // Starts within 10 minutes, so that it can be joined at once.
  const workshop = await createMeeting(getInstant(-1, '15:00'), [helene, lucas, wei, camille], {
    title: 'Hotel lobby lighting workshop',
    start: toIso((Math.floor(now / START_STEP_MS) + 2) * START_STEP_MS),
    durationMin: 120,
  });
  const supplierCall = await createMeeting(getInstant(-1, '16:40'), [camille, wei, yating], {
    title: 'Shenzhen supplier terms',
    start: getInstant(2, '09:30'),
    mode: 'voice',
  });

  return [
    { name: 'meeting-list', person: 'camille', path: '/meetings', expectedText: supplierCall.title },
    { name: 'meeting-new', person: 'camille', path: '/meetings/new', expectedText: 'Duration' },
    {
      name: 'meeting-detail',
      person: 'camille',
      path: `/meetings/${supplierCall.id}`,
      expectedText: 'Cancel meeting',
    },
    {
      name: 'meeting-edit',
      person: 'camille',
      path: `/meetings/${supplierCall.id}/edit`,
      expectedText: wei.name,
    },
    {
      name: 'meeting-missed',
      person: 'camille',
      path: `/meetings/${missedCall.id}`,
      expectedText: 'Call again',
    },
    {
      name: 'meeting-call',
      person: 'lucas',
      path: `/meetings/${workshop.id}/call`,
      expectedText: workshop.title,
    },
  ];
}
