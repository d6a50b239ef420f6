import { MAX_PROBLEM_LENGTH } from '@daybench/rules/tickets/ticketSchemas';
import { truncateText } from '@daybench/rules/truncateText';
import { getTranslator } from '../platform/translator.js';

/** Writes a conversation as the problem text of a ticket. The desk can still read all of one that is truncated. */
export function buildTranscript(messages, locale) {
  const translate = getTranslator(locale);
  const lines = messages
    .filter(({ sender, kind }) => sender !== 'system' && kind !== 'unsolved')
    .map(({ senderName, kind, body, articles }) => {
      const titles = (kind === 'article' ? articles.slice(0, 1) : articles)
        .map(({ title }) => title)
        .join(' / ');
      const speaker = translate('helpTranscript.speaker', {
        name: senderName ?? translate('helpTranscript.bot'),
      });
      return `${speaker} ${body ?? translate(`helpTranscript.kinds.${kind}`, { titles })}`;
    });
  return truncateText(lines.join('\n'), MAX_PROBLEM_LENGTH);
}
