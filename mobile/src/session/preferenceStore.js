import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Choices that belong to the device and outlive a session. */
export const usePreferenceStore = create(
  persist(() => ({ locale: null, appearance: 'system', serverUrl: null }), {
    name: 'daybench/preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
