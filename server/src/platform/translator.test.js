import { expect, test } from 'vitest';
import { getTranslator } from './translator.js';

test("French has its own sign for a ticket's number, and leaves the device's name alone", () => {
  const options = { defaultValue: '{{ticket, ticketTitle}}', ticket: '#6 Printer #2' };
  expect(getTranslator('fr')('title', options)).toBe('n°\u00a06 Printer #2');
});
