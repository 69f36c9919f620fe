import type { Translation } from '../translation';

export const assistant: Translation['assistant'] = {};
