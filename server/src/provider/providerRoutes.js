import { providerSettingsSchema } from '@daybench/rules/provider/providerSchemas';

export function registerProviderRoutes(api, { provider }) {
  api.get('/provider', {}, ({ user }) => provider.viewProvider(user));
  api.patch('/provider', { body: providerSettingsSchema }, ({ user, body }) =>
    provider.updateSettings(user, body),
  );
}
