import { languageSchema, type Language } from '@farol/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import {
  SPEECH_RATES,
  type SpeechRate,
} from '../services/speech/speechService';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';

export const THEME_MODES = ['system', 'light', 'dark'] as const;

export interface Settings {
  language: Language;
  themeMode: (typeof THEME_MODES)[number];
  speechRate: SpeechRate;
  isOnboardingComplete: boolean;
}

interface SettingsActions {
  updateSettings(update: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<Settings & SettingsActions>;

export function createSettingsStore(
  storage: StateStorage,
  deviceLanguage: Language,
): Promise<SettingsStore> {
  return createPersistedStore<Settings, SettingsActions>(storage, {
    key: STORE_KEYS.settings,
    schema: z.object({
      language: languageSchema.catch(deviceLanguage),
      themeMode: z.enum(THEME_MODES).catch('system'),
      speechRate: z.enum(SPEECH_RATES).catch('normal'),
      isOnboardingComplete: z.boolean().catch(false),
    }),
    createActions: setState => ({ updateSettings: setState }),
  });
}
