import type { Translation } from '../translation';

export const fireRules: Translation['fireRules'] = {};
