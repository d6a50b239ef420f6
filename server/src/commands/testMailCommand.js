import { createSmtpMailer } from '../mail/smtpMailer.js';

async function sendTestMail({ positionals: [to], settings }) {
  await createSmtpMailer(settings).send({
    to,
    subject: 'Daybench test mail',
    text: `The server at ${settings.publicUrl} can send mail.`,
  });
  return `The SMTP server accepted a mail to ${to}.`;
}

export const command = { name: 'test-mail', usage: 'ADDRESS', argumentCount: 1, run: sendTestMail };
