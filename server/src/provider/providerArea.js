import { providerSettingsSchema } from '@daybench/rules/provider/providerSchemas';
import { createProviderService } from './providerService.js';

export function registerProviderArea(context) {
  const provider = createProviderService(context);
  context.services.provider = provider;
  context.api.get('/provider', {}, ({ user }) => provider.viewProvider(user));
  context.api.patch('/provider', { body: providerSettingsSchema }, ({ user, body }) =>
    provider.updateSettings(user, body),
  );
}
