import {
  codeRequestSchema,
  codeSignInSchema,
  passwordChangeSchema,
  passwordResetSchema,
  passwordSignInSchema,
} from '@daybench/rules/auth/authSchemas';
import { getRequestRegion } from '../http/requestLocale.js';
import { parseIdentifier } from '../platform/identifiers.js';

function toCredentials({ body, locale, request }) {
  const identifier = parseIdentifier(body.identifier, body.country ?? getRequestRegion(request));
  return { ...body, identifier, locale, clientAddress: request.ip };
}

export function registerAuthRoutes(api, { auth, codes, sessions }) {
  const publicOptions = { isPublic: true, isAsync: true };

  api.get('/health', { isPublic: true }, () => ({
    status: 'ok',
    product: 'Daybench',
    smsEnabled: codes.isSmsEnabled,
  }));
  api.post('/auth/code', { ...publicOptions, body: codeRequestSchema }, (call) =>
    auth.sendSignInCode(toCredentials(call)),
  );
  api.post('/auth/verify', { ...publicOptions, body: codeSignInSchema }, (call) =>
    auth.signInWithCode(toCredentials(call)),
  );
  api.post('/auth/password', { ...publicOptions, body: passwordSignInSchema }, (call) =>
    auth.signInWithPassword(toCredentials(call)),
  );
  api.post('/auth/password-reset', { ...publicOptions, body: passwordResetSchema }, (call) =>
    auth.resetPassword(toCredentials(call)),
  );
  api.post('/auth/sign-out', {}, ({ user, session }) => sessions.endSession(user.id, session.id));
  api.put('/me/password', { isAsync: true, body: passwordChangeSchema }, ({ session, body }) =>
    auth.changePassword(session, body),
  );
}
