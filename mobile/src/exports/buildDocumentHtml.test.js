import { expect, test } from 'vitest';
import { buildDocumentHtml } from './buildDocumentHtml';

test('markup in any value is printed as text', () => {
  const markup = '<img src=x>';
  const section = {
    heading: markup,
    fields: [[markup, markup]],
    table: { headers: [markup], rows: [[markup]] },
  };
  const html = buildDocumentHtml({ title: markup, subtitle: markup, sections: [section] }, 'en');
  expect(html).not.toContain('<img');
  expect(html).toContain('<td>&#60;img src=x&#62;</td>');
});
