import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { create } from 'zustand';
import { onSessionEnd } from '../session/sessionLifecycle';
import { getUserStorageKey } from '../session/userStorage';

const MAX_STORED_ATTEMPTS = 20;

// Maps an enterprise id to the `{ clientId, at, kind }` of each punch that got no answer. They are stored on the
// device, because a correction can only be filed once the server is reachable again.
const useFailedPunchStore = create(() => ({}));
onSessionEnd(() => useFailedPunchStore.setState({}, true));

const getStorageKey = (enterpriseId) => getUserStorageKey(`failedPunches/${enterpriseId}`);

async function loadAttempts(enterpriseId) {
  const attempts = JSON.parse(await AsyncStorage.getItem(getStorageKey(enterpriseId))) ?? [];
  useFailedPunchStore.setState({ [enterpriseId]: attempts });
  return attempts;
}

async function saveAttempts(enterpriseId, attempts) {
  useFailedPunchStore.setState({ [enterpriseId]: attempts });
  await AsyncStorage.setItem(getStorageKey(enterpriseId), JSON.stringify(attempts));
}

async function loadOtherAttempts(enterpriseId, attempt) {
  return (await loadAttempts(enterpriseId)).filter(({ clientId }) => clientId !== attempt.clientId);
}

export async function addFailedPunch(enterpriseId, attempt) {
  const attempts = [...(await loadOtherAttempts(enterpriseId, attempt)), attempt];
  await saveAttempts(enterpriseId, attempts.slice(-MAX_STORED_ATTEMPTS));
}

export async function removeFailedPunch(enterpriseId, attempt) {
  await saveAttempts(enterpriseId, await loadOtherAttempts(enterpriseId, attempt));
}

export function useOldestFailedPunch(enterpriseId) {
  useEffect(() => {
    loadAttempts(enterpriseId);
  }, [enterpriseId]);
  return useFailedPunchStore((state) => state[enterpriseId]?.[0]);
}
