import { readFile } from 'node:fs/promises';
import { HOUR_MS, MINUTE_MS, toEpochMs } from '@daybench/rules/time';
import { uploadFile } from '../uploadFile.js';

const IMAGE_URL = new URL('../files/pendant-lamps.jpg', import.meta.url);
const PRICE_LIST = 'reference,quantity,unit_price\nPL-240,12,86.00\nPL-360,6,124.00\n';

// Each line is [sender, text, options]. `replyTo` is the index of an earlier line.
const SHOWROOM_LINES = [
  ['helene', 'The showroom opens on the 18th. Where are we with the entrance?'],
  ['lucas', 'Here is the new layout, with three pendants', { hasImage: true, likedBy: ['helene', 'amina'] }],
  ['wei', '黄铜灯罩已经发货，下周三到里昂。'],
  ['amina', 'Parfait, je préviens le client.', { replyTo: 2 }],
  ['helene', '@Lucas Bernard can you send the wiring plan to Oliver?', { mentions: ['lucas'] }],
  ['lucas', 'On it, he will have it this afternoon'],
];
const DIRECT_CHATS = [
  [
    ['lucas', 'Hélène, do you have ten minutes for the hotel lobby?'],
    ['helene', 'Yes, come by after lunch'],
  ],
  [
    ['lucas', 'I paid for the samples myself last week'],
    ['yating', '请把报销单发给我'],
    ['yating', 'The receipt too, please'],
  ],
  [
    ['wei', '', { hasFile: true }],
    ['lucas', 'Thanks, these prices work for us'],
  ],
  [
    ['camille', 'Your badge is ready at reception'],
    ['oliver', 'Great, I will pick it up tomorrow'],
  ],
];

export async function addSampleData({ context, services, firm, people, now, getInstant, writeAt }) {
  async function buildAttachment(user, { hasImage, hasFile }) {
    if (hasFile)
      return { fileId: await uploadFile(context, user, 'price-list.csv', Buffer.from(PRICE_LIST)) };
    if (!hasImage) return undefined;
    return {
      fileId: await uploadFile(context, user, 'entrance.jpg', await readFile(IMAGE_URL)),
      width: 800,
      height: 480,
    };
  }

  /** Whoever writes a line has read those before it. */
  async function addChat({ title, memberKeys, lines, startAt }) {
    const [owner, ...others] = memberKeys.map((key) => people[key]);
    const input = {
      kind: title ? 'group' : 'direct',
      enterpriseId: firm.id,
      memberIds: others.map(({ id }) => id),
      title,
    };
    const chat = await writeAt(startAt, () => services.chats.createChat(owner, input));
    const messages = [];
    for (const [index, [key, body, options = {}]] of lines.entries()) {
      const fields = {
        clientId: `sample-${index}`,
        body,
        attachment: await buildAttachment(people[key], options),
        replyToId: messages[options.replyTo]?.id,
        mentionIds: options.mentions?.map((mentionedKey) => people[mentionedKey].id),
      };
      await writeAt(startAt + index * 7 * MINUTE_MS, () => {
        const message = services.messages.sendMessage(people[key], chat.id, fields);
        messages.push(message);
        services.messages.markRead(people[key], { chatId: chat.id, messageId: message.id });
        for (const likerKey of options.likedBy ?? []) {
          services.messageEdits.setReaction(people[likerKey], message.id, { emoji: '👍', isSet: true });
        }
      });
    }
    return chat;
  }

  const showroom = await addChat({
    title: 'Showroom opening',
    memberKeys: ['lucas', 'helene', 'wei', 'amina', 'camille', 'oliver'],
    lines: SHOWROOM_LINES,
    startAt: now - HOUR_MS,
  });
  await context.write(() => services.chats.updateSettings(people.lucas, showroom.id, { isPinned: true }));
  for (const [index, lines] of DIRECT_CHATS.entries()) {
    const startAt = toEpochMs(getInstant(-1 - index, '11:10'));
    await addChat({ memberKeys: [lines[0][0], lines[1][0]], lines, startAt });
  }

  return [
    { name: 'chat-list', person: 'lucas', path: '/messages', expectedText: showroom.title },
    {
      name: 'chat-group',
      person: 'lucas',
      path: `/chats/${showroom.id}`,
      expectedText: SHOWROOM_LINES.at(-1)[1],
    },
  ];
}
