import type { Translation } from '../translation';

export const compass: Translation['compass'] = {};
