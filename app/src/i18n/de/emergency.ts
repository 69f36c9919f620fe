import type { Translation } from '../translation';

export const emergency: Translation['emergency'] = {};
