import type { Translation } from '../translation';

export const guides: Translation['guides'] = {};
