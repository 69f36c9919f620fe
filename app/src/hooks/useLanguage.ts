import type { Language } from '@farol/core';
import { useStore } from 'zustand';
import { useStores } from '../runtime/RuntimeContext';

export function useLanguage(): Language {
  return useStore(useStores().settings, state => state.language);
}
