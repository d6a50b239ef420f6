import { ANY_ACCOUNT, MEMBERS, PARTIES, PARTIES_AND_ADMIN, STAFF, TICKET_VIEWERS } from '../roles.js';

const DOWNLOAD = 'GET /files/:fileId';

export const FILE_ROWS = [
  { route: 'POST /files', file: { name: 'note.txt', content: 'A note' }, ...ANY_ACCOUNT },
  { route: DOWNLOAD, params: { fileId: '$upload' }, allowed: ['author'], isPersonal: true },
  {
    route: DOWNLOAD,
    params: { fileId: '$avatar' },
    allowed: [...MEMBERS, ...STAFF, 'friend'],
    isPersonal: true,
  },
  { route: DOWNLOAD, params: { fileId: '$requestFile' }, allowed: PARTIES_AND_ADMIN },
  { route: DOWNLOAD, params: { fileId: '$taskFile' }, allowed: PARTIES_AND_ADMIN },
  { route: DOWNLOAD, params: { fileId: '$messageFile' }, allowed: PARTIES },
  { route: DOWNLOAD, params: { fileId: '$ticketFile' }, allowed: TICKET_VIEWERS },
];
