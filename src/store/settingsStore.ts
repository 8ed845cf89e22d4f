import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/i18n';
import type { ColorScheme } from '@/theme/tokens';
import type { StockUnit } from '@/utils/format/quantityFormat';

type Settings = {
  stockUnit: StockUnit;
  theme: ColorScheme | 'system';
  language: Language | 'system';
  isPushEnabled: boolean;
};

const DEFAULT_SETTINGS: Settings = {
  stockUnit: 'm3',
  theme: 'system',
  language: 'system',
  isPushEnabled: true,
};

/** Settings belong to the phone and hold nothing about the user, so they outlast a sign-out. */
export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'daytank.settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
