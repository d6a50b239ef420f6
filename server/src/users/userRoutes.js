import { profileUpdateSchema } from '@daybench/rules/users/userSchemas';

export function registerUserRoutes(api, { users }) {
  api.get('/me', {}, ({ user }) => users.getProfile(user.id));
  api.patch('/me', { body: profileUpdateSchema }, ({ user, body }) => users.updateProfile(user, body));
}
