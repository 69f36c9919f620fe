import type { Translation } from '../translation';

export const maps: Translation['maps'] = {};
