import { isUtf8 } from 'node:buffer';
import { summarizeMessage } from '@daybench/rules/chats/messageSummary';
import { API_PREFIX } from '@daybench/rules/socketProtocol';
import { describe, expect } from 'vitest';
import { createDirectChat, sendMessage } from '../../test/chatFixtures.js';
import { test as baseTest } from '../../test/fixtures.js';

const test = baseTest.extend({
  chat: async ({ firm, alice, bob }, provide) => provide(await createDirectChat(firm, alice, bob)),
});

async function getLastMessage(user) {
  return (await user.get('/chats')).items[0].lastMessage;
}

describe("a chat's lastMessage is the summary that the app makes of a live message", () => {
  test('for a long text', async ({ chat, alice, bob }) => {
    const message = await sendMessage(alice, chat, '"𠮷"\n'.repeat(100));
    expect(await getLastMessage(bob)).toEqual(summarizeMessage(message));
  });

  test('for an attachment', async ({ chat, alice, bob }) => {
    const file = await alice.uploadFile('发票 été.txt', 'Notes');
    const message = await sendMessage(alice, chat, '', { attachment: { fileId: file.id } });
    expect(await getLastMessage(bob)).toEqual(summarizeMessage(message));
  });

  test('for a deleted message', async ({ chat, alice, bob }) => {
    const { id } = await sendMessage(alice, chat, 'Secret');
    const message = await alice.delete(`/messages/${id}`);
    expect(await getLastMessage(bob)).toEqual(summarizeMessage(message));
  });
});

test('the list is valid UTF-8 after a message with an unpaired surrogate', async ({
  server,
  chat,
  alice,
}) => {
  await sendMessage(alice, chat, 'Half an emoji: \ud83d');
  const headers = { Authorization: `Bearer ${alice.token}` };
  const response = await fetch(`${server.url}${API_PREFIX}/chats`, { headers });
  expect(isUtf8(await response.arrayBuffer())).toBe(true);
});
