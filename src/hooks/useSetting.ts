import { useStore } from 'zustand';

import type { Settings } from '@/interfaces/settingsInterfaces';
import { currentSettings, updateSettings } from '@/services/settingsService';
import { showFailure } from '@/stores/notices';

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useStore(currentSettings, (settings) => settings[name]);

export const changeSettings = (change: Partial<Settings>): void =>
  void updateSettings(change).catch(showFailure);
