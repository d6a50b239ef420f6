import { pageQuerySchema, searchQuerySchema } from '@daybench/rules/commonSchemas';
import {
  enterpriseCreateSchema,
  enterpriseJoinSchema,
  enterpriseUpdateSchema,
} from '@daybench/rules/enterprises/enterpriseSchemas';
import { getClientAddress } from '../http/clientAddress.js';
import { listCurrencies, listTimeZones } from './regionalOptions.js';

export function registerEnterpriseRoutes(api, { enterprises }) {
  api.get('/time-zones', { query: searchQuerySchema }, ({ locale, query }) => listTimeZones(locale, query));
  api.get('/currencies', { query: searchQuerySchema }, ({ locale, query }) => listCurrencies(locale, query));
  api.get('/enterprises', { query: pageQuerySchema }, ({ user, query }) =>
    enterprises.listEnterprises(user, query),
  );
  api.post('/enterprises', { body: enterpriseCreateSchema, status: 201 }, ({ user, body }) =>
    enterprises.createEnterprise(user, body),
  );
  api.post('/enterprises/join', { body: enterpriseJoinSchema }, ({ user, body, request }) =>
    enterprises.joinEnterprise(user, body.inviteCode, getClientAddress(request)),
  );
  api.get('/enterprises/:enterpriseId', {}, ({ user, params }) =>
    enterprises.viewEnterprise(user, params.enterpriseId),
  );
  api.patch('/enterprises/:enterpriseId', { body: enterpriseUpdateSchema }, ({ user, params, body }) =>
    enterprises.updateEnterprise(user, params.enterpriseId, body),
  );
  api.delete('/enterprises/:enterpriseId', {}, ({ user, params }) =>
    enterprises.closeEnterprise(user, params.enterpriseId),
  );
  api.post('/enterprises/:enterpriseId/invite-code', { hasSecret: true }, ({ user, params }) =>
    enterprises.replaceInviteCode(user, params.enterpriseId),
  );
  api.delete('/enterprises/:enterpriseId/invite-code', {}, ({ user, params }) =>
    enterprises.disableInviteCode(user, params.enterpriseId),
  );
}
