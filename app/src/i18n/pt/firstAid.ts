import type { Translation } from '../translation';

export const firstAid: Translation['firstAid'] = {};
