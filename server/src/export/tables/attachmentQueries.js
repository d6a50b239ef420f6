import { SUBMITTED } from './requestQueries.js';

/** Selects a file's id, size, path prefix and name, for the records created from :start to :end. */
function defineAttachmentQuery({
  source,
  recordType,
  recordId = 'page.id',
  pathPrefix = "page.id || '/'",
  join = '',
  condition = 'TRUE',
}) {
  const sql = `
    SELECT files.id, files.size, ${pathPrefix} || (position + 1), files.name FROM page ${join}
    CROSS JOIN file_links ON record_type = '${recordType}' AND record_id = ${recordId}
    CROSS JOIN files ON files.id = file_id
    WHERE page.created_at >= :start AND page.created_at < :end AND ${condition}`;
  return { source, sql };
}

export const ATTACHMENT_QUERIES = [
  { source: 'requests', recordType: 'request', condition: SUBMITTED },
  { source: 'tasks', recordType: 'task' },
  { source: 'tickets', recordType: 'ticket', pathPrefix: "number || '/'" },
  {
    source: 'tickets',
    recordType: 'ticketLog',
    recordId: "page.id || '/' || sequence",
    pathPrefix: "number || '/' || sequence || '.'",
    join: 'CROSS JOIN ticket_log ON ticket_id = page.id',
  },
].map(defineAttachmentQuery);
