import { codeRequestSchema, codeSignInSchema } from '@daybench/rules/auth/authSchemas';
import { identifierKindSchema, profileUpdateSchema } from '@daybench/rules/users/userSchemas';
import { toCredentials } from '../auth/credentials.js';

export function registerUserRoutes(api, { identifiers, users }) {
  api.get('/me', {}, ({ user }) => users.getProfile(user.id));
  api.patch('/me', { body: profileUpdateSchema }, ({ user, body }) => users.updateProfile(user, body));
  api.delete('/me', {}, ({ user }) => users.deleteAccount(user));
  api.post('/me/identifiers/code', { isAsync: true, body: codeRequestSchema }, (call) =>
    identifiers.sendCode(call.user, toCredentials(call)),
  );
  api.post('/me/identifiers/verify', { isAsync: true, body: codeSignInSchema }, (call) =>
    identifiers.confirmIdentifier(call.user, toCredentials(call)),
  );
  api.delete('/me/identifiers/:kind', { params: identifierKindSchema }, ({ user, params }) =>
    identifiers.removeIdentifier(user, params.kind),
  );
}
