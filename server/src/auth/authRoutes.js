import {
  codeRequestSchema,
  codeSignInSchema,
  passwordChangeSchema,
  passwordResetSchema,
  passwordSignInSchema,
} from '@daybench/rules/auth/authSchemas';
import { pageQuerySchema } from '@daybench/rules/commonSchemas';
import { getClientAddress } from '../http/clientAddress.js';
import { toCredentials } from './credentials.js';

export function registerAuthRoutes(api, { auth, codes, sessions }) {
  const publicOptions = { isPublic: true, isAsync: true };

  api.get('/health', { isPublic: true }, () => ({
    status: 'ok',
    product: 'Daybench',
    smsEnabled: codes.isSmsEnabled,
    signUpOpen: auth.isSignUpOpen,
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
  api.get('/me/sessions', { query: pageQuerySchema }, ({ session, query }) =>
    sessions.listSessions(session, query),
  );
  api.delete('/me/sessions', {}, ({ user, session }) =>
    sessions.endSessions(user.id, { exceptSessionId: session.id }),
  );
  api.delete('/me/sessions/:sessionId', {}, ({ user, params }) =>
    sessions.endSession(user.id, params.sessionId),
  );
  api.put('/me/password', { isAsync: true, body: passwordChangeSchema }, ({ session, body, request }) =>
    auth.changePassword(session, body, getClientAddress(request)),
  );
}
