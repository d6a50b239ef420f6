import { getHealth } from '../api/signInApi';
import { useResource } from '../data/useResource';

export function useServerHealth(serverUrl) {
  return useResource({
    key: ['health', serverUrl],
    load: () => getHealth(serverUrl),
    isEnabled: Boolean(serverUrl),
    isTransient: true,
  });
}
