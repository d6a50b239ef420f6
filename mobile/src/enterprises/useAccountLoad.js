import { useResource } from '../data/useResource';
import { refreshAccount } from '../session/accountActions';
import { useSessionStore } from '../session/sessionStore';

/** A resource whose `data` is the user's enterprises. They live in the session store, which this reloads. */
export function useAccountLoad() {
  const enterprises = useSessionStore((state) => state.enterprises);
  const resource = useResource({
    key: ['account'],
    load: () => refreshAccount().then(() => ({})),
    isTransient: true,
  });
  return { ...resource, data: enterprises, isLoading: !enterprises && !resource.error };
}
