import type { Translation } from '../translation';

export const references: Translation['references'] = {};
