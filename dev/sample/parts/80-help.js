import { MINUTE_MS } from '@daybench/rules/time';

export async function addSampleData({ services, firm, people, now, getInstant, writeAt }) {
  const { handOffs, helpChats, helpMessages } = services;
  const { amina, helene, mei, wei } = people;

  function askBot(person, body) {
    const chatId = helpChats.openChat(person, firm.id);
    helpMessages.sendMessage(person, chatId, { body });
    return chatId;
  }

  const question = 'My second screen says no signal';
  const chatId = await writeAt(getInstant(-1, '10:02'), () => askBot(helene, question));
  await writeAt(getInstant(-1, '10:08'), () => {
    helpMessages.giveFeedback(helene, chatId, { isHelpful: false });
    handOffs.requestAgent(helene, chatId);
  });
  const replies = [
    ['10:10', mei, 'Hello Hélène. Does it work with the cable straight into the laptop?'],
    ['10:13', helene, 'Yes, it does! So it is the dock?'],
    ['10:14', mei, 'It looks like it. Try Lucas’s dock this afternoon and tell me how it goes.'],
  ];
  for (const [time, person, body] of replies)
    await writeAt(getInstant(-1, time), () => helpMessages.sendMessage(person, chatId, { body }));

  await writeAt(now - 20 * MINUTE_MS, () => askBot(amina, 'nobody can hear me in Teams'));
  await writeAt(now - MINUTE_MS, () => {
    if (services.provider.isStaffed()) handOffs.requestAgent(wei, askBot(wei, '共享盘打不开，提示拒绝访问'));
  });

  return [
    { name: 'help-chat-start', person: 'lucas', path: '/help', expectedText: 'I forgot my password' },
    { name: 'help-chat-answer', person: 'amina', path: '/help', expectedText: 'Did that help?' },
    { name: 'help-chat-history', person: 'helene', path: '/help/history', expectedText: question },
    { name: 'help-chat-agent', person: 'mei', path: `/help/${chatId}`, expectedText: 'End chat' },
    { name: 'help-chat-desk', person: 'mei', path: '/desk/help', expectedText: 'In progress' },
    { name: 'help-diagnose', person: 'lucas', path: '/diagnose', expectedText: 'Printer or scanner' },
  ];
}
