import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const SIGNED_OUT_STATE = { token: null, user: null, enterprises: null, enterpriseId: null };

export const useSessionStore = create(
  persist(() => ({ ...SIGNED_OUT_STATE, isRestored: false, serverUrl: null, clockOffsetMs: 0 }), {
    name: 'daybench/session',
    storage: createJSONStorage(() => AsyncStorage),
    // The token and the server that issued it are kept together in credentialStorage instead.
    partialize: ({ user, enterprises, enterpriseId, clockOffsetMs }) => ({
      user,
      enterprises,
      enterpriseId,
      clockOffsetMs,
    }),
    skipHydration: true,
  }),
);

export function selectEnterprise({ enterprises, enterpriseId }) {
  return enterprises?.find((enterprise) => enterprise.id === enterpriseId) ?? null;
}

/** Content in a portal unmounts one render after sign-out, and must not see null during that render. */
function useLastPresentValue(selector) {
  const value = useSessionStore(selector);
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

export function useCurrentUser() {
  return useLastPresentValue((state) => state.user);
}

/** The selected enterprise, with the user's `role` and `title` in it. */
export function useEnterprise() {
  return useLastPresentValue(selectEnterprise);
}

export function switchEnterprise(enterpriseId) {
  const { enterprises } = useSessionStore.getState();
  if (selectEnterprise({ enterprises, enterpriseId })) useSessionStore.setState({ enterpriseId });
}

/** Stores an enterprise record that the server has just answered with. */
export function storeEnterprise(enterprise) {
  const others = (useSessionStore.getState().enterprises ?? []).filter(({ id }) => id !== enterprise.id);
  useSessionStore.setState({ enterprises: [enterprise, ...others] });
}

export function storeUser(user) {
  useSessionStore.setState({ user });
}
