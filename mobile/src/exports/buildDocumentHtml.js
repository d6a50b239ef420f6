import { PALETTES } from '../theme/tokens';

const { text: textColor, secondaryText, strongBorder } = PALETTES.light;

const STYLE_SHEET = `
  @page { margin: 18mm; }
  body { margin: 0; font: 10.5pt/1.45 system-ui, sans-serif; color: ${textColor}; }
  h1 { margin: 0; font-size: 18pt; }
  h2 { margin: 18pt 0 4pt; font-size: 12pt; break-after: avoid; }
  p { margin: 2pt 0 12pt; color: ${secondaryText}; }
  table { width: 100%; margin-bottom: 8pt; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 6pt; border-bottom: 0.5pt solid ${strongBorder}; text-align: left; vertical-align: top; }
  th { font-weight: 600; color: ${secondaryText}; }
  td { max-width: 90mm; white-space: pre-wrap; overflow-wrap: break-word; }
  .label { width: 30%; }
  .numeric { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }`;

function escapeHtml(value) {
  return String(value ?? '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderElement(tagName, text, className) {
  return `<${tagName}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${tagName}>`;
}

function renderFields(fields) {
  const rows = fields.map(
    ([label, value]) => `<tr>${renderElement('th', label, 'label')}${renderElement('td', value)}</tr>`,
  );
  return `<table>${rows.join('')}</table>`;
}

function renderTable({ headers, rows, numericColumns = [] }) {
  function renderRow(tagName, values) {
    const cells = values.map((value, index) =>
      renderElement(tagName, value, numericColumns.includes(index) && 'numeric'),
    );
    return `<tr>${cells.join('')}</tr>`;
  }
  const body = rows.map((row) => renderRow('td', row)).join('');
  return `<table><thead>${renderRow('th', headers)}</thead><tbody>${body}</tbody></table>`;
}

function renderSection({ heading, fields, table }) {
  const parts = [
    heading && renderElement('h2', heading),
    fields && renderFields(fields),
    table && renderTable(table),
  ];
  return parts.filter(Boolean).join('');
}

/** Every value is escaped. The parameters are described at printDocument. */
export function buildDocumentHtml({ title, subtitle, sections }, locale) {
  return `<!doctype html><html lang="${locale}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${renderElement('title', title)}<style>${STYLE_SHEET}</style></head>
    <body>${renderElement('h1', title)}${renderElement('p', subtitle)}${sections.map(renderSection).join('')}</body></html>`;
}
