import { test as baseTest } from './fixtures.js';

/** 65 minutes after the test server's start time. */
export const MEETING_START = '2027-03-01T10:00:00+01:00';

/** Alice hosts both: `booking` starts at MEETING_START, and `call` is live. Bob and the admin are invited. */
export const test = baseTest.extend({
  createMeeting: async ({ firm, alice, bob }, provide) =>
    provide(async (input) => {
      const body = { title: 'Design review', inviteeIds: [bob.id, firm.admin.id], ...input };
      const meeting = await alice.post(`${firm.path}/meetings`, body);
      return { ...meeting, path: `/meetings/${meeting.id}` };
    }),
  booking: async ({ createMeeting }, provide) => provide(await createMeeting({ start: MEETING_START })),
  call: async ({ createMeeting }, provide) => provide(await createMeeting()),
});

export function addMembers(firm, memberCount) {
  return Promise.all(Array.from({ length: memberCount }, (_, index) => firm.addMember(`Member ${index}`)));
}

/** Resolves with a socket of `user` that is in the call and has started its media. */
export async function enterCall(user, meeting) {
  const client = await user.openSocket();
  await client.sendFrame('call.enter', { meetingId: meeting.id });
  await client.sendFrame('media.start', { roomName: meeting.roomName });
  return client;
}

export async function listNotificationTexts(user) {
  const { items } = await user.get('/notifications');
  return items.filter(({ type }) => type.startsWith('meeting.')).map(({ text }) => text);
}
