import type { Translation } from '../translation';

export const places: Translation['places'] = {};
