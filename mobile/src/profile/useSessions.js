import { listSessions } from '../api/profileApi';
import { useResource } from '../data/useResource';

export function useSessions() {
  return useResource({ key: ['sessions'], load: listSessions });
}
